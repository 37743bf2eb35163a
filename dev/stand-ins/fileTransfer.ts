import { pickSpreadsheet } from '@/services/device/fileTransfer';
import type { FileTransfer } from '@/types/device/fileTransfer';
import axios from 'axios';

import { showSystemBanner } from './SystemBanner';

/** A browser download stands in for the share sheet. */
export function createBrowserFileTransfer(): FileTransfer {
  const objectUrls: string[] = [];

  return {
    pickSpreadsheet,
    findUploadPart: async ({ uri, name }) => new File([await (await fetch(uri)).blob()], name),

    async shareDownload({ url, headers, signal, fileName, onProgress }) {
      const { data: content } = await axios<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });

      const link = document.createElement('a');
      link.href = URL.createObjectURL(content);
      link.download = fileName;
      link.click();
      objectUrls.push(link.href);
      showSystemBanner({ title: 'A phone would share', body: fileName });
    },

    clearCache: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
