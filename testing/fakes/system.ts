import { createEmitter } from '@/utils/emitter';

export function createFakeSecureStore() {
  const values = new Map<string, string>();
  return {
    values,
    readValue: async (key: string) => values.get(key) ?? null,
    writeValue: async (key: string, value: string) => void values.set(key, value),
    deleteValue: async (key: string) => void values.delete(key),
  };
}

export function createFakeSystemEvents() {
  const connectivity = createEmitter<boolean>();
  const foreground = createEmitter();
  return {
    subscribeToConnectivity: connectivity.subscribe,
    subscribeToForeground: foreground.subscribe,
    emitConnectivity: connectivity.emit,
    emitForeground: foreground.emit,
  };
}

export function createFakeSystemLinks() {
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  return {
    openedUrls,
    sharedTexts,
    async openUrl(url: string) {
      openedUrls.push(url);
      return true;
    },
    openAppSettings: async () => void openedUrls.push('app-settings:'),
    shareText: async (text: string) => void sharedTexts.push(text),
  };
}
