import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { SIZES } from '@/constants/theme';
import type { PropertyKind } from '@/types/records';

/** The empty circle marks the label as a pending action rather than a status. */
export function VendorToldButton({ kind, onPress }: { kind: PropertyKind; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t(`feedback.vendors.told.${kind}`)}
      icon="ellipse-outline"
      variant="outlined"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SIZES.gutter, marginBottom: SIZES.gutter },
});
