export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Must be in the future. */
  triggerAtMs: number;
}

/** The system's local notifications. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  clearDisplayedNotifications(): Promise<void>;
  /** Cancels every scheduled notification that is not in `notifications`. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes the listener. */
  setPressListener(listener: (path: string) => void): () => void;
}
