import { setStringAsync } from 'expo-clipboard';

export async function writeClipboard(text: string): Promise<void> {
  await setStringAsync(text);
}
