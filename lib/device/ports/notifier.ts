// A local notification, and what the app needs of the system that shows it.
export interface LocalNotification {
  /** Handing in the same id again replaces the notice. */
  id: string;
  channel: 'reminders' | 'updates';
  title: string;
  body: string;
  /** When it is, or was, due. */
  at: number;
  /** The screen that a tap opens. */
  path: string;
  userId: string;
  /** Its text holds a title or a name. */
  revealing: boolean;
  /** It is shown although a Focus is on, which on iOS holds other notifications back. */
  timeSensitive?: boolean;
  /** It leaves the tray when this schedule or space leaves the device. */
  scheduleId?: string;
  spaceId?: string;
  /** Which occurrence of a repeating schedule it reminds of. */
  date?: string;
}

/** `unasked` means that the system would still show its question. */
export type NotifyPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

export interface Notifier {
  permission(): Promise<NotifyPermission>;
  ask(): Promise<void>;
  /** Whether the person has silenced or blocked this channel alone in the system's settings. */
  isMuted(channel: LocalNotification['channel']): Promise<boolean>;
  pending(): Promise<LocalNotification[]>;
  /** Whether a pending notice is sure to ring. One that is not must be handed in again. */
  isArmed(id: string): boolean;
  shown(): Promise<LocalNotification[]>;
  /** Shows the notice at its time, or now if that has come. */
  post(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Tells of a notice that was delivered with the app in front. */
  onDelivered(listener: (notification: LocalNotification) => void): () => void;
  /** Tells of each tap once, also of the one that launched the app. */
  onTap(listener: (path: string) => void): () => void;
}

/** What the system's settings call a channel, in the app's language. */
export type ChannelName = (channel: LocalNotification['channel']) => string;
