import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { goBack } from '@/components/header/NavigationBar';
import { useCurrentMember } from '@/hooks/useMembers';

/** Shows `refusalTitle` instead of `children` to a member who is not an admin. */
export function AdminGuard({
  refusalTitle,
  children,
}: PropsWithChildren<{ refusalTitle: string }>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';

  if (isAdmin) {
    return children;
  }
  return (
    <EmptyState
      icon="lock-closed-outline"
      hue="slate"
      title={refusalTitle}
      message={t('settings.askAdmin')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}
