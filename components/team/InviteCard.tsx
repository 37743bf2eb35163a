import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { openSheet } from '@/hooks/sheetStore';
import { showErrorToast, showToast } from '@/hooks/toast';
import { copyText } from '@/hooks/useContactActions';
import { useInviteCode } from '@/hooks/useTeam';
import { regenerateInviteCode } from '@/services/team.service';

import { InvitationSheet } from './InvitationSheet';
import { InviteCodeTiles } from './InviteCodeTiles';

function InviteButtons({ code }: { code: string }) {
  const { t } = useTranslation();
  const { agency, dependencies } = useAgencySession();
  const shareText = t('team.invite.shareText', { agency: agency.name, code });

  return (
    <ButtonRow
      secondaryActions={[
        { label: t('common.copy'), onPress: () => copyText(code, t('team.invite.copied')) },
        {
          label: t('team.invite.share'),
          onPress: () => dependencies.systemLinks.shareText(shareText).catch(showErrorToast),
        },
      ]}
      primaryAction={{
        label: t('team.invite.byEmail'),
        onPress: () => openSheet(<InvitationSheet />),
      }}
    />
  );
}

export function InviteCard() {
  const { t } = useTranslation();
  const session = useAgencySession();
  const { code, isUnverified } = useInviteCode();
  const regeneration = useMutation({
    mutationFn: () => regenerateInviteCode(session),
    onSuccess: () => showToast({ message: t('team.invite.regenerated') }),
    onError: (error) => showErrorToast(error),
  });

  async function requestRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.invite.regenerateTitle'),
      message: t('team.invite.regenerateMessage'),
      confirmLabel: t('team.invite.regenerateConfirm'),
    });
    if (isConfirmed) {
      regeneration.mutate();
    }
  }

  return (
    <Section
      title={t('auth.agency.inviteCode')}
      action={{ label: t('team.invite.regenerate'), onPress: requestRegeneration }}
    >
      <Card isPadded style={styles.card}>
        <InviteCodeTiles code={regeneration.isPending ? null : code} />
        {isUnverified ? (
          <Notice
            icon="cloud-offline-outline"
            message={code === null ? t('team.invite.unavailable') : t('team.invite.unverified')}
          />
        ) : (
          <Text variant="secondary" style={styles.hint}>
            {t('team.invite.hint')}
          </Text>
        )}
        {code !== null && <InviteButtons code={code} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  hint: { textAlign: 'center' },
});
