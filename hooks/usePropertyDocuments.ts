import type { Property } from '@/types/records';

interface PropertyDocuments {
  shareParticulars: () => void;
  shareVendorReport: () => void;
  isPreparing: boolean;
}

export function usePropertyDocuments(_property: Property): PropertyDocuments {
  return { shareParticulars: () => {}, shareVendorReport: () => {}, isPreparing: false };
}
