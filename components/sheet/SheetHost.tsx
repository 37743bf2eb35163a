import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverableView } from '@/components/common/CoverableView';
import {
  removeAllSheets,
  SheetEntryContext,
  useSheetStore,
  useHasOpenSheet,
} from '@/hooks/sheetStore';

/** Renders the open sheets above `children`, which screen readers then skip. */
export function SheetHost({ children }: PropsWithChildren) {
  const sheets = useSheetStore((state) => state.sheets);
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => removeAllSheets, []);

  return (
    <View style={styles.fill}>
      <CoverableView isCovered={hasOpenSheet}>{children}</CoverableView>
      {sheets.map((sheet) => (
        <SheetEntryContext key={sheet.id} value={sheet}>
          {sheet.element}
        </SheetEntryContext>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
