import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useClock';
import type { RecordLink } from '@/types/records';
import type { TimelineEntry } from '@/types/timeline';
import { formatDayAndTime } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';
import { describeEntry, formatEntrySubject } from '@/utils/timelineLabels';

import { getEntryAction } from './entryActions';

const MAX_BODY_LINES = 12;
const ROW_PADDING = 7;

interface TimelineRowProps {
  entry: TimelineEntry;
  /** The record whose timeline the row is in. */
  link: RecordLink;
  memberName: string;
  isLast: boolean;
}

export function TimelineRow({ entry, link, memberName, isLast }: TimelineRowProps) {
  const { colors } = useTheme();
  const today = useToday();
  const { icon, hue, title, badge, body, footnote } = describeEntry(entry, today);
  const subject = formatEntrySubject(entry, link);
  const onPress = getEntryAction(entry, link);
  const maxLines = onPress ? MAX_BODY_LINES : undefined;

  const content = (
    <>
      <View style={styles.iconColumn}>
        <IconTile icon={icon} hue={hue} size={34} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <View style={styles.titleGroup}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          {onPress && (
            <Icon name={entry.kind === 'activity' ? 'pencil' : 'chevron-forward'} size={15} />
          )}
        </View>
        {subject ? (
          <Text variant="label" color="labelText" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {body ? <Text numberOfLines={maxLines}>{body}</Text> : null}
        {footnote ? (
          <Text variant="secondary" color="labelText" numberOfLines={maxLines}>
            {footnote}
          </Text>
        ) : null}
        <Text variant="caption">
          {joinDetails(memberName, formatDayAndTime(entry.occurred_at, today))}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Touchable testID="timeline-entry" feedback="fade" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID="timeline-entry" accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SIZES.gutter,
    paddingVertical: ROW_PADDING,
    flexDirection: 'row',
    gap: 11,
  },
  iconColumn: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginTop: 4,
    marginBottom: 4 - 2 * ROW_PADDING,
    borderRadius: 1,
  },
  text: { flex: 1, gap: 2, paddingBottom: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
