import { MAX_PARTICULARS_PHOTOS } from '@/constants/documents';
import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import { readPropertyPhotoDataUris } from '@/services/photoFiles.service';
import { listPropertyPhotos } from '@/services/photos.service';
import { readVendorReport } from '@/services/vendorReport.service';
import type { PrintableDocument } from '@/types/device/documents';
import type { DocumentContent } from '@/types/documents';
import type { Property } from '@/types/records';
import { buildParticulars } from '@/utils/documents/particulars';
import { buildVendorReport } from '@/utils/documents/vendorReport';

import { requestConfirmation } from './dialogStore';
import { showErrorToast } from './toast';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useCurrentMember } from './useMembers';

interface PropertyDocuments {
  shareParticulars: () => void;
  shareVendorReport: () => void;
  isPreparing: boolean;
}

function confirmMissingPhotos(missingCount: number): Promise<boolean> {
  return requestConfirmation({
    title: t('documents.photosMissingTitle'),
    message: t('documents.photosMissingMessage', { count: missingCount }),
    confirmLabel: t('documents.shareAnyway'),
  });
}

export function usePropertyDocuments(property: Property): PropertyDocuments {
  const session = useAgencySession();
  const agent = useCurrentMember();
  const { reader } = session.database;

  async function readContent(photoLimit: number): Promise<DocumentContent> {
    const photoUris = await readPropertyPhotoDataUris(session, property.id, photoLimit);
    return { agencyName: session.agency.name, agent, property, photoUris, now: new Date() };
  }

  /** Resolves to null if photos are missing and the user declines to share without them. */
  async function prepareParticulars(): Promise<PrintableDocument | null> {
    const photos = await listPropertyPhotos(reader, property.id);
    const content = await readContent(MAX_PARTICULARS_PHOTOS);
    const missingCount = Math.min(photos.length, MAX_PARTICULARS_PHOTOS) - content.photoUris.length;
    const isDeclined = missingCount > 0 && !(await confirmMissingPhotos(missingCount));
    return isDeclined ? null : buildParticulars(content);
  }

  async function prepareVendorReport(): Promise<PrintableDocument> {
    return buildVendorReport(await readContent(1), await readVendorReport(reader, property));
  }

  const { runMutation: shareDocument, isPending } = useExclusiveMutation({
    async mutationFn(prepareDocument: () => Promise<PrintableDocument | null>) {
      const document = await prepareDocument();
      // A sign-out during the downloads has already cleared the cache that the PDF would enter.
      if (document && !session.signal.aborted) {
        await session.dependencies.documentSharer.sharePdf(document);
      }
    },
    onError(error, prepareDocument) {
      session.dependencies.reportError(error);
      showErrorToast(error, () => shareDocument(prepareDocument));
    },
  });

  return {
    shareParticulars: () => shareDocument(prepareParticulars),
    shareVendorReport: () => shareDocument(prepareVendorReport),
    isPreparing: isPending,
  };
}
