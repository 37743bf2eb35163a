import { useState } from 'react';

import type { ImportDraft } from '@/types/imports';

import { FileChooser } from './FileChooser';
import { ImportFlow } from './ImportFlow';
import { RecentImportsSection } from './RecentImportsSection';
import { TransferPage } from './TransferPage';

export function ImportScreen() {
  const [draft, setDraft] = useState<ImportDraft | null>(null);

  if (draft) {
    return <ImportFlow draft={draft} onChange={setDraft} onClose={() => setDraft(null)} />;
  }
  return (
    <TransferPage direction="import">
      <FileChooser onPick={setDraft} />
      <RecentImportsSection />
    </TransferPage>
  );
}
