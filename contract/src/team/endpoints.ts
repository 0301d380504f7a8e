import { read, write } from '../core/endpoint';
import { pageOf, PageQuery } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { Admin, AdminAction, PasswordChange, PermissionsEdit } from './admins';

const access = ACCESS.admins;
const topics = ['history', 'clock'] as const;
const action = { access, body: AdminAction, reply: Admin };

export const adminEndpoints = {
  list: read('/admins', { access, query: PageQuery, reply: pageOf(Admin), topics }),
  read: read('/admins/:id', { access, reply: Admin, topics }),
  setPermissions: write('PATCH', '/admins/:id', { access, body: PermissionsEdit, reply: Admin }),
  disable: write('POST', '/admins/:id/disable', action),
  enable: write('POST', '/admins/:id/enable', action),
  unlock: write('POST', '/admins/:id/unlock', action),
  endSessions: write('POST', '/admins/:id/end-sessions', action),
  changeOwnPassword: write('POST', '/auth/password', { access: 'admin', body: PasswordChange }),
};
