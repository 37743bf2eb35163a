import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { insertEmailBreaks } from '@/utils/emailBreaks';

interface EmailTextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  children: string;
}

/** Wraps the e-mail addresses in `children`. Screen readers get the text without the breaks. */
export function EmailText({ children, ...textProps }: EmailTextProps) {
  // At a regular size, an address among other words reads better whole on the next line.
  const hasBreaks = useHasLargeText() || !children.includes(' ');
  return (
    <NativeText aria-label={children} {...textProps}>
      {hasBreaks ? insertEmailBreaks(children) : children}
    </NativeText>
  );
}
