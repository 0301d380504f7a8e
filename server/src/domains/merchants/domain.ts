import type { Domain } from '../../core/domain';
import { merchantResource, paymentSetupResource } from './ingest';
import { mailRoutes } from './mail-routes';
import { merchantNoteRoutes } from './notes';
import { completeLink } from './payment-links/links';
import { paymentLinkRoutes } from './payment-links/routes';
import { bankAccountResource, featureResource, feeResource } from './profile/ingest';
import { profileRoutes } from './profile/routes';
import { merchantRoutes } from './routes';
import { searchChores } from './search/chores';
import { searchRoutes } from './search/routes';
import { searchUpkeep } from './search/upkeep';
import { teamMemberResource } from './team-ingest';

export const merchants: Domain = {
  routes: [...mailRoutes, merchantRoutes, merchantNoteRoutes, paymentLinkRoutes, profileRoutes, searchRoutes],
  resources: [
    merchantResource,
    paymentSetupResource,
    teamMemberResource,
    bankAccountResource,
    featureResource,
    feeResource,
  ],
  hooks: { senders: { 'payment_link.create': completeLink } },
  chores: searchChores,
  derived: { search: searchUpkeep },
};
