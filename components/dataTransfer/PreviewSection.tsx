import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import type { Hue } from '@/constants/theme';
import type { ImportReport, PreviewRow } from '@/types/imports';
import { describePreviewRow } from '@/utils/importLabels';

const OUTCOME_HUES: Record<PreviewRow['outcome'], Hue> = {
  added: 'green',
  duplicate: 'slate',
  skipped: 'red',
};

export function PreviewSection({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const count = report.preview.length;

  if (count === 0) {
    return <Notice message={t('errors.codes.import_file_empty')} />;
  }
  const titleKey = count < report.row_count ? 'firstRows' : 'allRows';
  return (
    <Section title={t(`dataTransfer.preview.${titleKey}`, { count })}>
      <RowCard>
        {report.preview.map((row) => {
          const { title, subtitle } = describePreviewRow(row);
          const skip = report.skipped_rows.find((skipped) => skipped.row_number === row.row_number);
          return (
            <ListRow
              key={row.row_number}
              title={title}
              subtitle={skip ? t(`dataTransfer.skip.${skip.code}.title`) : subtitle}
              badge={
                <Badge
                  label={t(`dataTransfer.preview.outcome.${row.outcome}`)}
                  hue={OUTCOME_HUES[row.outcome]}
                />
              }
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
