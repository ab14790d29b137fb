import { z } from 'zod';
import { idSchema, monthSchema } from './records/fields';

/** What opens when the user taps a notification. */
export const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('bill'), billId: idSchema }),
  z.object({ kind: z.literal('budget'), categoryId: idSchema.nullable(), month: monthSchema }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const localNotificationSchema = z.object({
  /** A notification replaces an earlier one with the same id. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The name of the target kind's channel in Android's notification settings. */
  channelName: z.string(),
  target: notificationTargetSchema,
});

export type LocalNotification = z.infer<typeof localNotificationSchema>;

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

/** Android keeps 50 pending notifications and iOS 64. */
export const MAX_SCHEDULED_NOTIFICATION_COUNT = 50;
