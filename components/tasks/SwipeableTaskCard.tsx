import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '@/components/common/Card';
import { MOTION } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useTaskActions } from '@/hooks/useTasks';
import type { TaskSummary } from '@/services/tasks.service';

import { SWIPE_THRESHOLD, SwipeAction } from './SwipeAction';
import { TaskRow } from './TaskRow';

/** A swipe to the right completes or reopens the task. A swipe to the left deletes it. */
export function SwipeableTaskCard({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toggleTask, deleteTask } = useTaskActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [task.id]);

  // FlashList recycles this component for other tasks.
  useLayoutEffect(() => swipeableRef.current?.reset(), [task.id]);

  async function handleSwipe(direction: SwipeDirection): Promise<void> {
    await (direction === SwipeDirection.RIGHT ? toggleTask(task) : deleteTask(task));
    swipeableRef.current?.close();
  }

  return (
    <Card>
      <ReanimatedSwipeable
        ref={swipeableRef}
        animationOptions={MOTION.spring}
        childrenContainerStyle={{ backgroundColor: colors.card }}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={handleSwipe}
        renderLeftActions={(progress) => (
          <SwipeAction
            side="left"
            label={task.done ? t('tasks.reopen') : t('common.done')}
            icon={task.done ? 'arrow-undo-circle' : 'checkmark-circle'}
            progress={progress}
          />
        )}
        renderRightActions={(progress) => (
          <SwipeAction side="right" label={t('common.delete')} icon="trash" progress={progress} />
        )}
      >
        <TaskRow task={task} isDisabled={isSwiping} />
      </ReanimatedSwipeable>
    </Card>
  );
}
