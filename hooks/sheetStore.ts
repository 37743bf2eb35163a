import uniqueId from 'lodash/uniqueId';
import { createContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { useRequiredContext } from '@/context/useRequiredContext';

import { confirmDiscard } from './dialogStore';

export interface SheetEntry {
  id: string;
  element: ReactElement;
  /** True while the sheet slides away. It no longer takes input. */
  isClosing: boolean;
}

export const useSheetStore = create<{ sheets: SheetEntry[] }>(() => ({ sheets: [] }));

export const SheetEntryContext = createContext<SheetEntry | null>(null);

/** Shows `element`, which renders a `Sheet`, above any open sheets. Its props never update. */
export function openSheet(element: ReactElement): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ sheets }) => {
    // A double tap must not open the same sheet twice.
    const isRepeat = sheets.findLast((sheet) => !sheet.isClosing)?.element.type === element.type;
    return {
      sheets: isRepeat ? sheets : [...sheets, { id: uniqueId(), element, isClosing: false }],
    };
  });
}

export function removeSheet(id: string): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}

export function removeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}

export function useSheetEntry(): SheetEntry {
  return useRequiredContext(SheetEntryContext, 'SheetEntryContext');
}

/** Returns a function that closes the enclosing sheet without asking. */
export function useCloseSheet(): () => void {
  const { id } = useSheetEntry();
  return () => {
    Keyboard.dismiss();
    useSheetStore.setState(({ sheets }) => ({
      sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
    }));
  };
}

/** Returns a function that closes the enclosing sheet, after asking if that would lose changes. */
export function useDismissSheet(hasUnsavedChanges: boolean): () => Promise<void> {
  const closeSheet = useCloseSheet();
  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      closeSheet();
    }
  };
}

export function useTopSheetId(): string | undefined {
  return useSheetStore(({ sheets }) => sheets.findLast((sheet) => !sheet.isClosing)?.id);
}

export function useHasOpenSheet(): boolean {
  return useTopSheetId() !== undefined;
}
