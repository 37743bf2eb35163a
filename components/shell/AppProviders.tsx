import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { DependenciesContext } from '@/context/DependenciesContext';
import { i18n } from '@/locales';
import type { Dependencies } from '@/types/dependencies';

export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: Dependencies }>) {
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </DependenciesContext>
  );
}
