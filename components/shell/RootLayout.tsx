import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FIXED_COLORS } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { RuntimeContext } from '@/context/RuntimeContext';
import { loadRuntime, type Runtime } from '@/services/runtime';

import { RootNavigator } from './RootNavigator';

/** Returns null while the database opens. A failure goes to the root error boundary. */
function useLoadedRuntime(): Runtime | null {
  const dependencies = useDependencies();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    loadRuntime(dependencies).then(setRuntime, setError);
  }, [dependencies]);

  if (error) {
    throw error;
  }
  return runtime;
}

export function RootLayout() {
  const { SafeAreaProvider } = useDependencies();
  const runtime = useLoadedRuntime();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {runtime && (
            <RuntimeContext value={runtime}>
              <RootNavigator />
            </RuntimeContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: FIXED_COLORS.header },
});
