import { read } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { Alert, AlertDetail, AlertQuery } from './alerts';

const access = ACCESS.dashboard;

export const alertEndpoints = {
  list: read('/alerts', { access, query: AlertQuery, reply: pageOf(Alert), topics: ['alerts'] }),
  read: read('/alerts/:id', { access, reply: AlertDetail, topics: ['alerts', 'payments'] }),
};
