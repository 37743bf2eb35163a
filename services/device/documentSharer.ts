import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH } from '@/constants/documents';
import type { DocumentSharer } from '@/types/device/documents';

import { deleteIfExists } from './files';

const PRINT_OPTIONS = {
  width: PAGE_WIDTH,
  height: PAGE_HEIGHT,
  // Only iOS reads `margins`. Android reads the style sheet's `@page` rule.
  margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
  // Android's web view would otherwise apply the user's font scale to the page.
  textZoom: 100,
};

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

export function createDocumentSharer(): DocumentSharer {
  return {
    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });

      // The recipient sees the file's name, and expo-print chooses a random one.
      const namedFile = new File(getCacheDirectory(), fileName);
      getCacheDirectory().create({ idempotent: true });
      await new File(uri).move(namedFile, { overwrite: true });

      await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    clearCache: async () => deleteIfExists(getCacheDirectory()),
  };
}
