import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { ValueRow } from '@/components/detail/ValueRow';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { PERSON_ROLES, PROPERTY_KINDS, PROPERTY_STATUSES } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import type { IconName } from '@/types/icons';
import type { ImportDraft, ImportOptions, ImportReport } from '@/types/imports';
import { formatRowNumber } from '@/utils/importLabels';

const NO_HEADER_ROW_NUMBER = 0;

interface OptionRowProps<Value> {
  icon: IconName;
  name: 'role' | 'kind' | 'status' | 'sheet' | 'header';
  values: Value[];
  value: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

function OptionRow<Value>({
  icon,
  name,
  values,
  value,
  formatValue,
  onChange,
}: OptionRowProps<Value>) {
  const { t } = useTranslation();
  const label = t(`dataTransfer.options.${name}.label`);

  function openOptions(): void {
    openSheet(
      <OptionSheet
        title={label}
        subtitle={t(`dataTransfer.options.${name}.hint`)}
        options={values.map((option) => ({ value: option, label: formatValue(option) }))}
        value={value}
        onSelect={(selected) => selected !== value && onChange(selected)}
      />,
    );
  }

  return <ValueRow icon={icon} label={label} value={formatValue(value)} onPress={openOptions} />;
}

interface ImportOptionsCardProps {
  draft: ImportDraft;
  report: ImportReport;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ImportOptionsCard({ draft, report, onChange }: ImportOptionsCardProps) {
  const { t } = useTranslation();
  const { table, options } = draft;
  const noneLabel = t('dataTransfer.options.none');
  // The server refuses a blank row as the header, and the preview has none.
  const headerCandidates = compact([
    report.header_row_number,
    ...report.preview.map((row) => row.row_number),
  ]);

  return (
    <RowCard>
      {table === 'people' && (
        <OptionRow
          icon="person-outline"
          name="role"
          values={[null, ...PERSON_ROLES]}
          value={options.default_role ?? null}
          formatValue={(role) => (role ? t(`records.personRole.${role}`) : noneLabel)}
          onChange={(role) => onChange({ default_role: role })}
        />
      )}
      {table === 'properties' && (
        <OptionRow
          icon="pricetag-outline"
          name="kind"
          values={PROPERTY_KINDS}
          value={options.default_kind}
          formatValue={(kind) => t(`records.propertyKind.${kind}`)}
          onChange={(kind) => onChange({ default_kind: kind })}
        />
      )}
      {table === 'properties' && (
        <OptionRow
          icon="flag-outline"
          name="status"
          values={PROPERTY_STATUSES}
          value={options.default_status}
          formatValue={(status) => t(`records.propertyStatus.${status}`)}
          onChange={(status) => onChange({ default_status: status })}
        />
      )}
      {report.sheet_name !== null && report.sheet_names.length > 1 && (
        <OptionRow
          icon="albums-outline"
          name="sheet"
          values={report.sheet_names}
          value={report.sheet_name}
          formatValue={String}
          onChange={(name) => onChange({ sheet_name: name, header_row_number: null, mapping: {} })}
        />
      )}
      <OptionRow
        icon="grid-outline"
        name="header"
        values={[NO_HEADER_ROW_NUMBER, ...headerCandidates]}
        value={report.header_row_number ?? NO_HEADER_ROW_NUMBER}
        formatValue={(rowNumber) =>
          rowNumber === NO_HEADER_ROW_NUMBER ? noneLabel : formatRowNumber(rowNumber)
        }
        onChange={(rowNumber) => onChange({ header_row_number: rowNumber, mapping: {} })}
      />
    </RowCard>
  );
}
