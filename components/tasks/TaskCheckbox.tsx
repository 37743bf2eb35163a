import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useTaskActions } from '@/hooks/useTasks';
import type { Task } from '@/types/records';

export function TaskCheckbox({ task, isDisabled }: { task: Task; isDisabled?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toggleTask } = useTaskActions();

  return (
    <Touchable
      role="checkbox"
      aria-checked={task.done}
      aria-label={t('tasks.completeTask', { title: task.title })}
      disabled={isDisabled}
      onPress={() => toggleTask(task)}
      style={styles.target}
    >
      <View style={[styles.box, { borderColor: colors.strongBorder }, task.done && styles.checked]}>
        {task.done && <Icon name="checkmark" size={17} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 50, paddingLeft: 2, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: FIXED_COLORS.successFill, borderColor: FIXED_COLORS.successFill },
});
