import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import { openSheet } from '@/hooks/sheetStore';
import { useNow } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useMemberNames } from '@/hooks/useMembers';
import type { TaskSummary } from '@/services/tasks.service';
import type { IconName } from '@/types/icons';
import type { LinkType } from '@/types/records';
import { joinDetails } from '@/utils/labels';
import { formatTaskTiming, isPastDueTime } from '@/utils/tasks';

import { TaskCheckbox } from './TaskCheckbox';
import { TaskFormSheet } from './TaskFormSheet';

const LINK_ICONS: Record<LinkType, IconName> = {
  person: 'person-outline',
  property: 'home-outline',
  appointment: 'calendar-outline',
  deal: 'funnel-outline',
};

interface TaskRowProps {
  task: TaskSummary;
  /** True on the linked record's own screen. */
  isLinkHidden?: boolean;
  /** True during a swipe, whose release must not count as a press. */
  isDisabled?: boolean;
}

/** A row for a `Card` or `RowCard`. Its checkbox completes the task, and its text edits it. */
export function TaskRow({ task, isLinkHidden, isDisabled }: TaskRowProps) {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const now = useNow();
  const getMemberName = useMemberNames();
  const hasLargeText = useHasLargeText();

  const timing = formatTaskTiming(task, now);
  const isLate = isPastDueTime(task, now);
  const linkType = isLinkHidden ? null : task.link_type;
  const colleagueName = task.assignee_id === memberId ? null : getMemberName(task.assignee_id);

  return (
    <View style={styles.row}>
      <TaskCheckbox task={task} isDisabled={isDisabled} />
      <Touchable
        aria-label={joinDetails(task.title, timing, linkType && task.link_label, colleagueName)}
        accessibilityHint={t('tasks.editHint')}
        disabled={isDisabled}
        feedback="fade"
        onPress={() => openSheet(<TaskFormSheet task={task} />)}
        style={styles.content}
      >
        <View style={styles.text}>
          <Text
            variant="bodyStrong"
            color={task.done ? 'secondaryText' : 'text'}
            numberOfLines={hasLargeText ? 6 : 3}
            style={task.done && styles.doneTitle}
          >
            {task.title}
          </Text>
          <View style={styles.details}>
            {timing !== null && (
              <Text variant={isLate ? 'label' : 'secondary'} hue={isLate ? 'red' : undefined}>
                {timing}
              </Text>
            )}
            {linkType && (
              <View style={styles.link}>
                <Icon name={LINK_ICONS[linkType]} size={14} isInline />
                <Text
                  variant="secondary"
                  numberOfLines={hasLargeText ? 2 : 1}
                  style={styles.linkLabel}
                >
                  {task.link_label}
                </Text>
              </View>
            )}
          </View>
        </View>
        {colleagueName ? <Avatar id={task.assignee_id} name={colleagueName} size={30} /> : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: SIZES.control,
    paddingVertical: 11,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  linkLabel: { flexShrink: 1 },
});
