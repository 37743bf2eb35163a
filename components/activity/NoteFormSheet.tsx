import type { FormPrefill } from '@/types/quickAdd';

interface NoteFormSheetProps {
  prefill?: FormPrefill;
}

export function NoteFormSheet(_props: NoteFormSheetProps) {
  return null;
}
