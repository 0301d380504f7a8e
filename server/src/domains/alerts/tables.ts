import type { Alert, PaymentSlice } from '@payments-admin/contract';
import type { GeneratedAlways } from 'kysely';
import type { Json, OptionalTime, Time } from '../../core/db/columns';
import type { Outcome } from './detector/courses';
import type { Feed } from './detector/silence';

interface AlertsTable extends PaymentSlice, Pick<Alert, 'id' | 'kind' | 'component' | 'title' | 'detail'> {
  sequence: GeneratedAlways<number>;
  outcome: Json<Outcome | null>;
  since: Time;
  raisedAt: Time;
  calmSince: OptionalTime;
  resolvedAt: OptionalTime;
  /** Puts the open ones first. */
  urgency: GeneratedAlways<number>;
  /** `ALERT_URL` has yet to accept its raising. */
  isBeingPosted: boolean;
}

declare module '../../core/db/tables' {
  interface Tables {
    alerts: AlertsTable;
    /** One row, which the instance that evaluates holds locked. */
    alertWatch: { evaluatedAt: Time; feed: Json<Feed | null> };
  }
}
