import { useTranslation } from 'react-i18next';

import { FOLLOW_UP_CHOICES } from '@/utils/followUps';

import { ChipField } from './ChipField';

/** Holds a `FollowUpChoice` or null. `getFollowUpDueAt` turns it into a task's due time. */
export function FollowUpField({ name }: { name: string }) {
  const { t } = useTranslation();
  const options = FOLLOW_UP_CHOICES.map((value) => ({ value, label: t(`form.followUp.${value}`) }));
  return <ChipField name={name} label={t('form.followUp.label')} options={options} isOptional />;
}
