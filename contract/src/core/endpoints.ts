import { ActionItem } from './actions';
import { AuditChoices, AuditEntry, AuditFilters, AuditQuery } from './audit';
import { read, write } from './endpoint';
import { pageOf } from './lists';
import {
  AdminUser,
  LoginReply,
  LoginRequest,
  MfaRequest,
  ServerInfo,
  Session,
  StepUpReply,
  StepUpRequest,
} from './sessions';

export const sessionEndpoints = {
  readServerInfo: read('/info', { access: 'public', reply: ServerInfo, topics: [] }),
  readAdmin: read('/auth/me', { access: 'admin', reply: AdminUser, topics: [] }),
  logOut: write('POST', '/auth/logout', { access: 'admin' }),
};

export const signInEndpoints = {
  logIn: write('POST', '/auth/login', { access: 'public', body: LoginRequest, reply: LoginReply }),
  passChallenge: write('POST', '/auth/mfa', { access: 'public', body: MfaRequest, reply: Session }),
  stepUp: write('POST', '/auth/stepup', { access: 'admin', body: StepUpRequest, reply: StepUpReply }),
};

export const auditEndpoints = {
  list: read('/audit', {
    access: 'admin',
    query: AuditQuery,
    reply: pageOf(AuditEntry),
    topics: ['history'],
  }),
  exportCsv: read('/audit.csv', { access: 'admin', query: AuditFilters, reply: 'file', topics: [] }),
  readChoices: read('/audit/choices', { access: 'admin', reply: AuditChoices, topics: ['history'] }),
  read: read('/audit/:id', { access: 'admin', reply: AuditEntry, topics: [] }),
};

export const actionEndpoints = {
  list: read('/actions', {
    access: 'admin',
    reply: pageOf(ActionItem),
    topics: [
      'alerts',
      'cases',
      'refunds',
      'inbox',
      'merchants',
      'billing',
      'growth',
      'operations',
      'commands',
      'clock',
    ],
  }),
};
