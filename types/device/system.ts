export type Unsubscribe = () => void;

export interface SystemEvents {
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface SystemLinks {
  /** Opens a `tel:`, `sms:` or `mailto:` URL. Rejects if no app handles it. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
