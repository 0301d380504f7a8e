import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { Timestamp } from '../core/values';
import { HealthComponent } from '../health/checks';
import { TransactionSource } from '../payments/transactions';

export const AlertKind = z.enum(['success_rate', 'feed_silent', 'component_down']);
export type AlertKind = z.infer<typeof AlertKind>;

export const AlertStatus = z.enum(['open', 'resolved']);
export type AlertStatus = z.infer<typeof AlertStatus>;

/** Some of the platform's payments. A part that is null does not narrow them. */
export const PaymentSlice = z.object({
  country: z.string().nullable(),
  region: z.string().nullable(),
  source: TransactionSource.nullable(),
  merchantId: z.string().nullable(),
});
export type PaymentSlice = z.infer<typeof PaymentSlice>;

export const Alert = z.object({
  id: z.string(),
  kind: AlertKind,
  status: AlertStatus,
  ...PaymentSlice.shape,
  component: HealthComponent.nullable(),
  title: z.string(),
  /** What was seen when it was raised. */
  detail: z.string(),
  /** When the trouble began, as far as can be told. */
  since: Timestamp,
  raisedAt: Timestamp,
  resolvedAt: Timestamp.nullable(),
  /** Its evidence in the app: the failed payments, the latest payments, or Platform health. */
  targetRoute: z.string(),
});
export type Alert = z.infer<typeof Alert>;

export const AlertDetail = Alert.extend({
  /** Since when all has been well again. */
  calmSince: Timestamp.nullable(),
  /** The commonest decline codes among its failed payments. Null stands for those without one. */
  declines: z.array(z.object({ code: z.string().nullable(), count: z.int() })),
});
export type AlertDetail = z.infer<typeof AlertDetail>;

export const AlertQuery = PageQuery.extend({ status: anyOf(AlertStatus) });
export type AlertQuery = z.infer<typeof AlertQuery>;

/** What is posted to `ALERT_URL`. */
export interface AlertPost {
  type: 'alert.raised' | 'alert.resolved';
  text: string;
  data: Alert;
}
