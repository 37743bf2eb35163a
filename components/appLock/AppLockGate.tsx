import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { CoverableView } from '@/components/common/CoverableView';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/**
 * Covers `children` without unmounting them, so that an open form keeps its text. It also covers
 * them in the background, so that the first frame after a return shows no data.
 */
export function AppLockGate({ children }: PropsWithChildren) {
  const { status, requestUnlock } = useAppLock();
  const isCovered = status !== 'unlocked';

  return (
    <>
      <CoverableView isCovered={isCovered} style={styles.content}>
        {children}
      </CoverableView>
      {isCovered && <LockScreen isLocked={status === 'locked'} onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The stacking context keeps a descendant with its own `zIndex` below the lock screen.
  content: { isolation: 'isolate' },
});
