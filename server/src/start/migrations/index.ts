import type { Tx } from '../../core/db/tables';
import admins from './010-admins';
import merchants from './020-merchants';
import payments from './030-payments';
import compliance from './040-compliance';
import search from './050-search';
import rollups from './060-rollups';
import profile from './070-profile';
import inbox from './080-inbox';
import growth from './090-growth';
import operations from './095-operations';
import writeOutcomes from './100-write-outcomes';
import auditAndTeam from './101-audit-and-team';
import backOfficeOrder from './105-back-office-order';
import refundsAndDisputes from './110-refunds-and-disputes';
import cardsAndReferences from './111-cards-and-references';
import caseEvidence from './120-case-evidence';
import casework from './121-casework';
import notes from './122-notes';
import commands from './130-commands';
import pastedText from './131-pasted-text';
import onePlan from './132-one-plan';
import futureSightings from './133-future-sightings';
import mailAndHealth from './140-mail-and-health';
import alerts from './141-alerts';
import searchEntries from './150-search-entries';
import places from './160-places';
import rollupBlocks from './170-rollup-blocks';
import refundFilters from './171-refund-filters';
import unpaidSubscriptions from './172-unpaid-subscriptions';

/** Run in the order of their names, in SQL that PostgreSQL 15 has. A released one is never changed. */
export const MIGRATIONS: Record<string, string | ((tx: Tx) => Promise<void>)> = {
  '010-admins': admins,
  '020-merchants': merchants,
  '030-payments': payments,
  '040-compliance': compliance,
  '050-search': search,
  '060-rollups': rollups,
  '070-profile': profile,
  '080-inbox': inbox,
  '090-growth': growth,
  '095-operations': operations,
  '100-write-outcomes': writeOutcomes,
  '101-audit-and-team': auditAndTeam,
  '105-back-office-order': backOfficeOrder,
  '110-refunds-and-disputes': refundsAndDisputes,
  '111-cards-and-references': cardsAndReferences,
  '120-case-evidence': caseEvidence,
  '121-casework': casework,
  '122-notes': notes,
  '130-commands': commands,
  '131-pasted-text': pastedText,
  '132-one-plan': onePlan,
  '133-future-sightings': futureSightings,
  '140-mail-and-health': mailAndHealth,
  '141-alerts': alerts,
  '150-search-entries': searchEntries,
  '160-places': places,
  '170-rollup-blocks': rollupBlocks,
  '171-refund-filters': refundFilters,
  '172-unpaid-subscriptions': unpaidSubscriptions,
};
