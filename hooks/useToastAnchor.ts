import { useFocusEffect } from 'expo-router';
import without from 'lodash/without';
import { useCallback } from 'react';
import { create } from 'zustand';

interface ToastAnchor {
  type: 'addButton' | 'footer';
  /** The least distance from the screen's bottom edge to a toast. */
  bottomOffset: number;
}

export const useToastAnchorStore = create<{ anchors: ToastAnchor[] }>(() => ({ anchors: [] }));

/** Puts a bottom toast beside "+" or above a footer, while the caller's screen is focused. */
export function useToastAnchor({ type, bottomOffset }: ToastAnchor): void {
  useFocusEffect(
    useCallback(() => {
      const anchor = { type, bottomOffset };
      useToastAnchorStore.setState(({ anchors }) => ({ anchors: [...anchors, anchor] }));
      return () =>
        useToastAnchorStore.setState(({ anchors }) => ({ anchors: without(anchors, anchor) }));
    }, [type, bottomOffset]),
  );
}
