import { Linking, Platform } from 'react-native';

import { systemLinks } from '../systemLinks';

describe('systemLinks.openUrl', () => {
  it('resolves to true when the app opens', async () => {
    Linking.openURL.mockResolvedValue(true);

    expect(await systemLinks.openUrl('tel:07700900123')).toBe(true);
  });

  it('treats a failed call on a phone that can dial as cancelled, only on iOS', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);

    const result = await systemLinks.openUrl('tel:07700900123').catch(() => 'rejected');

    expect(result).toBe(Platform.select<unknown>({ ios: false, android: 'rejected' }));
  });

  it.each(['tel:07700900123', 'mailto:ann@example.com'])(
    'rejects when no app handles %s',
    async (url) => {
      Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
      Linking.canOpenURL.mockResolvedValue(false);

      await expect(systemLinks.openUrl(url)).rejects.toThrow('Unable to open URL');
    },
  );
});
