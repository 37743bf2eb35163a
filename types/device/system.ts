export type Unsubscribe = () => void;

export interface SystemEvents {
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface SystemLinks {
  /** Resolves to false if the user cancels the system's prompt. Rejects if no app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  openAppSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
