import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { SettingsRow } from '@/components/settings/SettingsRow';
import type { Emblem } from '@/constants/records';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { copyText } from '@/hooks/useContactActions';
import type { ImportReport } from '@/types/imports';
import {
  formatFindingsText,
  hasUnlistedRows,
  type ImportFinding,
  listFindings,
} from '@/utils/importFindings';
import { formatCount } from '@/utils/money';

const INITIAL_LINE_COUNT = 4;
const LINES_PER_PAGE = 50;

const FINDING_EMBLEMS: Record<ImportFinding['kind'], Emblem> = {
  skipped: { icon: 'close-circle', hue: 'red' },
  warning: { icon: 'warning', hue: 'amber' },
  duplicate: { icon: 'copy', hue: 'slate' },
};

function FindingCard({ finding }: { finding: ImportFinding }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const emblem = FINDING_EMBLEMS[finding.kind];

  return (
    <Card>
      <SettingsRow
        {...emblem}
        title={finding.title}
        subtitle={finding.explanation}
        trailing={<Badge label={formatCount(finding.count)} hue={emblem.hue} />}
      />
      <View style={[styles.lines, { backgroundColor: colors.input }]}>
        {finding.lines.slice(0, lineCount).map((line, index) => (
          <Text key={index} variant="secondary" color="text">
            {line}
          </Text>
        ))}
      </View>
      {finding.lines.length > lineCount && (
        <TextLink
          label={t('common.showMore')}
          aria-label={`${t('common.showMore')}: ${finding.title}`}
          onPress={() => setLineCount(lineCount + LINES_PER_PAGE)}
          style={styles.showMore}
        />
      )}
    </Card>
  );
}

export function FindingsSection({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const findings = listFindings(report);

  if (findings.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        hue="green"
        title={t('dataTransfer.findings.noneTitle')}
        message={t('dataTransfer.findings.noneMessage')}
      />
    );
  }
  return (
    <Section
      title={t('dataTransfer.findings.title')}
      action={{
        label: t('dataTransfer.findings.copy'),
        onPress: () => copyText(formatFindingsText(findings), t('common.copied')),
      }}
    >
      {hasUnlistedRows(report) && (
        <Notice
          hue="blue"
          icon="information-circle-outline"
          message={t('dataTransfer.findings.truncated')}
        />
      )}
      {findings.map((finding) => (
        <FindingCard key={finding.title} finding={finding} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: {
    marginHorizontal: SIZES.gutter,
    marginBottom: SIZES.gutter,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.input,
    gap: 6,
  },
  showMore: { marginTop: -SIZES.gutter },
});
