import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Hue } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import { getErrorMessage } from '@/utils/errorMessages';

import { type Action, Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** On a shorter screen, or with larger text, the icon would push the button under the tab bar. */
const MIN_HEIGHT_FOR_ICON = 640;

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, hue = 'blue', title, message, action }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const hasIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={[styles.container, !hasIcon && styles.short]}>
      {hasIcon && <IconTile icon={icon} hue={hue} size={84} />}
      <Text role="heading" variant="price" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

export function NoResultsState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      hue="slate"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}

export function NotFoundState({ action }: { action: Action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle-outline"
      hue="slate"
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
      action={action}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      hue="red"
      title={t('errors.loadTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: 20,
    paddingVertical: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  short: { paddingTop: 0, paddingBottom: 16 },
  title: { marginTop: 16, textAlign: 'center' },
  message: { marginTop: 5, maxWidth: 310, textAlign: 'center' },
  action: { marginTop: 18, paddingHorizontal: 22 },
});
