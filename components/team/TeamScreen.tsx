import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { goBack } from '@/components/header/NavigationBar';
import { StackHeader } from '@/components/header/StackHeader';
import { useToday } from '@/hooks/useClock';
import { useActiveMembers, useCurrentMember } from '@/hooks/useMembers';
import { useBranchSummaryQuery, useLastSyncTimes } from '@/hooks/useTeam';
import { getBranchWorkload, getMemberWorkload } from '@/services/branchSummary.service';
import { addDays, formatDate, getStartOfWeek } from '@/utils/dates';

import { InviteCard } from './InviteCard';
import { MemberCard } from './MemberCard';
import { WorkloadStats } from './WorkloadStats';

function formatWeek(today: Date): string {
  const monday = getStartOfWeek(today);
  return `${formatDate(monday, 'D MMM')} – ${formatDate(addDays(monday, 6), 'D MMM')}`;
}

function TeamSections() {
  const { t } = useTranslation();
  const today = useToday();
  const members = useActiveMembers();
  const lastSyncTimes = useLastSyncTimes();
  const summaryQuery = useBranchSummaryQuery();

  return (
    <>
      <InviteCard />
      <QueryResult query={summaryQuery} skeletonRowCount={3}>
        {(summary) => (
          <>
            <Section title={t('team.branchSummary')} note={formatWeek(today)}>
              <Card>
                <WorkloadStats workload={getBranchWorkload(summary)} />
              </Card>
            </Section>
            <Section title={t('team.members')} note={String(members.length)}>
              {members.map((member) => (
                <MemberCard
                  key={member.id}
                  member={member}
                  lastSyncedAt={lastSyncTimes[member.id]}
                  workload={getMemberWorkload(summary, member.id)}
                />
              ))}
            </Section>
          </>
        )}
      </QueryResult>
    </>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';

  return (
    <Screen>
      <StackHeader title={t('team.title')} />
      <ScreenContent>
        {isAdmin ? (
          <TeamSections />
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            hue="slate"
            title={t('team.noPermissionTitle')}
            message={t('team.noPermissionMessage')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
