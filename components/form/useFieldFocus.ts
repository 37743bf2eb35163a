import { type RefObject, useContext, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { RevealFieldContext } from '@/components/sheet/SheetScrollView';

interface FieldFocus {
  fieldRef: RefObject<View | null>;
  isFocused: boolean;
  setIsFocused: (isFocused: boolean) => void;
}

/** In a sheet, scrolls to the focused field, and again as its `text` makes it grow. */
export function useFieldFocus(text: string): FieldFocus {
  const revealField = useContext(RevealFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused || !revealField) {
      return;
    }
    revealField(fieldRef.current);
    return () => revealField(null);
  }, [isFocused, revealField, text]);

  return { fieldRef, isFocused, setIsFocused };
}
