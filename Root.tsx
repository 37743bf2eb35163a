import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Dependencies } from '@/types/dependencies';

const routes = require.context('./app');

export function Root({ dependencies }: { dependencies: Dependencies }) {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
