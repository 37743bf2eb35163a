import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useAgencySession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useClock';
import type { Workload } from '@/services/branchSummary.service';
import type { Member } from '@/types/records';
import { formatDayAtTime } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';

import { useMemberMenu } from './useMemberMenu';
import { useRolePicker } from './useRolePicker';
import { WorkloadStats } from './WorkloadStats';

interface MemberCardProps {
  member: Member;
  /** Undefined until the server has answered. */
  lastSyncedAt: string | null | undefined;
  workload: Workload;
}

export function MemberCard({ member, lastSyncedAt, workload }: MemberCardProps) {
  const { t } = useTranslation();
  const isCurrentMember = member.id === useAgencySession().memberId;
  const today = useToday();
  const openMenu = useMemberMenu(member);
  const openRolePicker = useRolePicker(member);
  const name = member.display_name;
  const roleLabel = t(`records.memberRole.${member.role}`);
  const syncText = lastSyncedAt
    ? t('team.lastSync', { time: formatDayAtTime(lastSyncedAt, today) })
    : t('team.notSignedIn');

  return (
    <RowCard>
      <ListRow
        title={isCurrentMember ? t('common.you', { name }) : name}
        subtitle={joinDetails(roleLabel, lastSyncedAt !== undefined && syncText)}
        leading={<Avatar id={member.id} name={name} />}
        trailing={<Icon name="ellipsis-horizontal" />}
        onPress={isCurrentMember ? openRolePicker : openMenu}
      />
      <WorkloadStats workload={workload} />
    </RowCard>
  );
}
