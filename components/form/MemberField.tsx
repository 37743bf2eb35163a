import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { OptionSheet, type SheetOption } from '@/components/sheet/OptionSheet';
import { useAgencySession } from '@/context/SessionContext';
import { openSheet } from '@/hooks/sheetStore';
import { useActiveMembers, useMemberNames } from '@/hooks/useMembers';

import { SelectField, type SelectFieldProps } from './SelectField';
import { useFormField } from './useFormField';

/** Returns the agency's current members as options whose values are member ids. */
export function useMemberOptions(): SheetOption<string>[] {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();

  return useActiveMembers().map(({ id, display_name: name, role }) => ({
    value: id,
    label: id === memberId ? t('common.you', { name }) : name,
    description: t(`records.memberRole.${role}`),
    leading: <Avatar id={id} name={name} size={40} />,
  }));
}

interface MemberFieldProps extends Pick<SelectFieldProps, 'label' | 'hint' | 'isDisabled'> {
  name: string;
  excludedMemberId?: string;
}

export function MemberField({ name, excludedMemberId, ...fieldProps }: MemberFieldProps) {
  const { value, setValue, error } = useFormField<string>(name);
  const options = useMemberOptions().filter((option) => option.value !== excludedMemberId);
  const memberName = useMemberNames()(value);

  return (
    <SelectField
      {...fieldProps}
      error={error}
      valueText={options.find((option) => option.value === value)?.label ?? memberName}
      leading={<Avatar id={value} name={memberName} size={30} />}
      onPress={() =>
        openSheet(
          <OptionSheet
            title={fieldProps.label}
            options={options}
            value={value}
            onSelect={setValue}
          />,
        )
      }
    />
  );
}
