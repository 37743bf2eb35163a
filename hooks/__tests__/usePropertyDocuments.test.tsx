import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto, buildProperty } from '@/testing/factories';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const property = buildProperty();
const PATH = `/property/${property.id}`;
const TABLES = { properties: [property] };

describe('usePropertyDocuments', () => {
  it('shares the particulars once on a double tap', async () => {
    const { sharedDocuments } = (await renderApp(PATH, { tables: TABLES })).dependencies
      .documentSharer;
    const shareButton = await screen.findByRole('button', { name: 'Share' });

    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await screen.findByRole('button', { name: 'Share', disabled: false });

    expect(sharedDocuments).toMatchObject([{ fileName: 'Particulars - 14 Alder Crescent.pdf' }]);
  });

  it('asks before sharing particulars without a photo that cannot be downloaded', async () => {
    const { dependencies } = await renderApp(PATH, {
      tables: { ...TABLES, photos: [buildPhoto({ property_id: property.id })] },
      prepare: (device) =>
        jest
          .spyOn(device.dependencies.photoDevice, 'downloadFile')
          .mockRejectedValue(new Error('Network Error')),
    });

    await pressButton('Share');
    await pressButton('Share anyway');

    await waitFor(() => expect(dependencies.documentSharer.sharedDocuments).toHaveLength(1));
  });

  it('offers Retry after the share sheet fails', async () => {
    const { documentSharer } = (await renderApp(PATH, { tables: TABLES })).dependencies;
    jest.spyOn(documentSharer, 'sharePdf').mockRejectedValueOnce(new Error('ERR_PDF_NOT_RENDERED'));

    await pressButton('Report');
    await pressButton('Retry');

    await waitFor(() =>
      expect(documentSharer.sharedDocuments).toMatchObject([
        { fileName: 'Vendor report - 14 Alder Crescent.pdf' },
      ]),
    );
  });
});
