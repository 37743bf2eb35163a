import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryResult } from '@/components/common/QueryResult';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StackHeader } from '@/components/header/StackHeader';
import { AdminGuard } from '@/components/settings/AdminGuard';
import { useToday } from '@/hooks/useClock';
import { useActiveMembers } from '@/hooks/useMembers';
import { useBranchSummaryQuery, useLastSyncTimes } from '@/hooks/useTeam';
import { getBranchWorkload, getMemberWorkload } from '@/services/branchSummary.service';
import { formatPeriod, getPeriodDays } from '@/utils/diaryPeriods';

import { InviteCard } from './InviteCard';
import { MemberCard } from './MemberCard';
import { WorkloadStats } from './WorkloadStats';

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
            <Section
              title={t('team.branchSummary')}
              note={formatPeriod(getPeriodDays('week', today), today)}
            >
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

  return (
    <Screen>
      <StackHeader title={t('team.title')} />
      <ScreenContent>
        <AdminGuard refusalTitle={t('team.noPermissionTitle')}>
          <TeamSections />
        </AdminGuard>
      </ScreenContent>
    </Screen>
  );
}
