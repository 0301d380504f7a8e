import type { Domain } from '../core/domain';
import { forgetOldOutcomes } from '../core/http/repeats';
import { deliverMail } from '../core/mail/deliver';
import { deliverCommand } from '../core/platform/delivery';
import { forgetExpired } from '../core/sessions/housekeeping';
import { sessionRoutes, signInRoutes } from '../core/sessions/routes';
import { alerts } from '../domains/alerts/domain';
import { audit } from '../domains/audit/domain';
import { billing } from '../domains/billing/domain';
import { commands } from '../domains/commands/domain';
import { compliance } from '../domains/compliance/domain';
import { growth } from '../domains/growth/domain';
import { health } from '../domains/health/domain';
import { inbox } from '../domains/inbox/domain';
import { merchants } from '../domains/merchants/domain';
import { notifications } from '../domains/notifications/domain';
import { operations } from '../domains/operations/domain';
import { payments } from '../domains/payments/domain';
import { places } from '../domains/places/domain';
import { reporting } from '../domains/reporting/domain';
import { team } from '../domains/team/domain';
import { serveWebApp } from './web-app';

const core: Domain = {
  routes: [sessionRoutes, signInRoutes],
  jobs: [deliverCommand, deliverMail],
  chores: [
    { name: 'housekeeping', pauseMs: 3_600_000, run: forgetExpired },
    { name: 'old outcomes', pauseMs: 3_600_000, run: forgetOldOutcomes },
  ],
  pages: [serveWebApp],
};

export const DOMAINS: Domain[] = [
  core,
  audit,
  alerts,
  billing,
  commands,
  compliance,
  growth,
  health,
  inbox,
  merchants,
  notifications,
  operations,
  payments,
  places,
  reporting,
  team,
];

export const LATE_INDEXES = DOMAINS.flatMap((domain) => domain.lateIndexes ?? []);
