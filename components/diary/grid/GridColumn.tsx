import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { useMemberNames } from '@/hooks/useMembers';
import type { DiaryColumn } from '@/utils/diaryColumns';
import type { MinuteOffsets } from '@/utils/diaryScale';

import { AppointmentBlock } from './AppointmentBlock';
import { FreeSlots } from './FreeSlots';
import { GroupBlock } from './GroupBlock';
import { useGridMetrics } from './metrics';
import { CurrentTimeLine } from './TimeAxis';

interface GridColumnProps {
  column: DiaryColumn;
  width: number;
  minuteOffsets: MinuteOffsets;
  isBranch: boolean;
  hasDivider: boolean;
}

export const GridColumn = memo(function GridColumn({
  column,
  width,
  minuteOffsets,
  isBranch,
  hasDivider,
}: GridColumnProps) {
  const { colors } = useTheme();
  const { scale } = useGridMetrics();
  const getMemberName = useMemberNames();
  const isShared = column.assigneeId === null;

  return (
    <View style={{ width, height: minuteOffsets.at(-1) }}>
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      <FreeSlots
        column={column}
        minuteOffsets={minuteOffsets}
        assigneeName={isBranch && column.assigneeId ? getMemberName(column.assigneeId) : null}
      />
      <CurrentTimeLine day={column.day} minuteOffsets={minuteOffsets} />
      {column.blocks.map((block) => {
        const [appointment] = block.items;
        const laneWidth = width / block.laneCount;
        const top = minuteOffsets[block.startMinute];
        const frame = {
          top,
          left: block.laneIndex * laneWidth,
          width: laneWidth,
          height: minuteOffsets[block.endMinute] - top,
        };
        const size = { width: frame.width / scale, height: frame.height / scale };
        return (
          <View key={appointment.id} style={[styles.block, frame]}>
            {block.items.length > 1 ? (
              <GroupBlock block={block} day={column.day} size={size} hasInitials={isShared} />
            ) : (
              <AppointmentBlock
                appointment={appointment}
                assigneeName={isBranch ? getMemberName(appointment.assignee_id) : null}
                size={size}
                hasInitials={isShared}
              />
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  divider: { position: 'absolute', width: 1, height: '100%' },
  block: { position: 'absolute', paddingLeft: 3, paddingRight: 1, paddingVertical: 1 },
});
