import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TextLink } from '@/components/common/TextLink';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import type { Hue } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import type { ImportColumn, ImportField, ImportOptions, ImportReport } from '@/types/imports';
import { formatColumnName, formatSampleValues, shortenCellText } from '@/utils/importLabels';

const LEADING_FIELDS: ImportField[] = ['ignore', 'other'];
const FIELD_HUES: Partial<Record<ImportField, Hue>> = { other: 'amber', ignore: 'slate' };

interface ColumnRowProps {
  column: ImportColumn;
  field: ImportField;
  availableFields: ImportField[];
  onSelect: (field: ImportField) => void;
}

function ColumnRow({ column, field, availableFields, onSelect }: ColumnRowProps) {
  const { t } = useTranslation();
  const name = formatColumnName(column);
  const sampleText = formatSampleValues(column.sample_values);
  const fieldLabel = t(`dataTransfer.field.${field}`);

  function openFields(): void {
    openSheet(
      <OptionSheet
        title={t('dataTransfer.columns.question', { name: shortenCellText(name) })}
        subtitle={sampleText}
        options={union(LEADING_FIELDS, availableFields).map((value) => ({
          value,
          label: t(`dataTransfer.field.${value}`),
          description: value === 'other' ? t('dataTransfer.columns.otherHint') : undefined,
        }))}
        value={field}
        onSelect={onSelect}
      />,
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={sampleText}
      aria-label={`${name}: ${fieldLabel}`}
      accessibilityHint={sampleText}
      badge={<Badge label={fieldLabel} hue={FIELD_HUES[field] ?? 'blue'} />}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={openFields}
    />
  );
}

interface ColumnsSectionProps {
  report: ImportReport;
  mapping: ImportOptions['mapping'];
  onChange: (mapping: ImportOptions['mapping']) => void;
}

export function ColumnsSection({ report, mapping, onChange }: ColumnsSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Most of the 90 or so columns of an Outlook file are blank.
  const columns = report.columns.filter((column) => isExpanded || column.sample_values.length > 0);
  const hiddenCount = report.columns.length - columns.length;

  return (
    <Section title={t('dataTransfer.columns.title')} note={t('dataTransfer.columns.note')}>
      <RowCard>
        {columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={mapping[column.index] ?? column.field}
            availableFields={report.available_fields}
            onSelect={(field) => onChange({ ...mapping, [column.index]: field })}
          />
        ))}
      </RowCard>
      {hiddenCount > 0 && (
        <TextLink
          label={t('dataTransfer.columns.showBlank', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
