import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { type CallSubject, useContactActions } from '@/hooks/useContactActions';

interface CallButtonProps {
  name: string;
  phone: string;
  subject: CallSubject;
}

export function CallButton({ name, phone, subject }: CallButtonProps) {
  const { t } = useTranslation();
  const { startCall } = useContactActions();
  return (
    <IconButton
      label={t('common.callName', { name })}
      icon="call"
      hue="green"
      onPress={() => startCall(phone, subject)}
    />
  );
}
