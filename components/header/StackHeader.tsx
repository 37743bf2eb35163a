import type { PropsWithChildren } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';

import { HeaderSurface } from './HeaderSurface';
import { NavigationBar, type NavigationBarProps } from './NavigationBar';

/** The fixed header of a screen that is pushed above the tabs. */
export function StackHeader({ children, ...barProps }: PropsWithChildren<NavigationBarProps>) {
  return (
    <>
      <HeaderSurface>
        <NavigationBar {...barProps} />
        {children}
      </HeaderSurface>
      <SyncBanner />
    </>
  );
}
