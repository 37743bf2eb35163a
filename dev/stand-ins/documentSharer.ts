import { PAGE_MARGIN, PAGE_WIDTH } from '@/constants/documents';
import type { DocumentSharer } from '@/types/device/documents';

import { showSystemBanner } from './SystemBanner';

const PREVIEW_STYLE = `<style>
  @media screen { body { width: ${PAGE_WIDTH}pt; margin: auto; padding: ${PAGE_MARGIN}pt; } }
</style>`;

/** A browser cannot write a PDF file, so the document opens in a tab, from where it prints. */
export function createBrowserDocumentSharer(): DocumentSharer {
  const previewUrls: string[] = [];

  return {
    async sharePdf({ fileName, html }) {
      const url = URL.createObjectURL(new Blob([html, PREVIEW_STYLE], { type: 'text/html' }));
      const openPreview = (): void => void window.open(url);
      previewUrls.push(url);
      openPreview();
      showSystemBanner({ title: 'A phone would share', body: fileName, onPress: openPreview });
    },
    clearCache: async () => previewUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
