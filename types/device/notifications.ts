export interface PushGateway {
  /** Removes every scheduled and displayed notification. */
  cancelAll: () => Promise<void>;
}
