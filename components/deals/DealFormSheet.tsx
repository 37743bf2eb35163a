import type { FormPrefill } from '@/types/quickAdd';
import type { Deal } from '@/types/records';

interface DealFormSheetProps {
  deal?: Deal;
  prefill?: FormPrefill;
}

export function DealFormSheet(_props: DealFormSheetProps) {
  return null;
}
