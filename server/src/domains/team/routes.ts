import { adminEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { Refusal } from '../../core/refusal';
import { auditAccount, endSessions, liftLocks, setEnabled, setPermissions } from './accounts';
import { changeColleague, listAdmins, readAdmin } from './admins';
import { changeOwnPassword } from './own-password';

export const adminRoutes = serve(
  adminEndpoints,
  {
    list: ({ context, query }) => listAdmins(context, query),
    read: ({ context, params }) => readAdmin(context, params.id),
    setPermissions: (asked) =>
      changeColleague(asked, (change) => setPermissions(change, asked.body.permissions)),
    disable: (asked) => changeColleague(asked, (change) => setEnabled(change, false)),
    enable: (asked) =>
      changeColleague(asked, (change) => {
        if (asked.context.credentials.isUnderAnotherKey(change.account))
          throw new Refusal(
            'conflict',
            'Their authenticator no longer works. Ask the operator to reset them first.',
          );
        return setEnabled(change, true);
      }),
    unlock: (asked) =>
      changeColleague(asked, async (change) => {
        await liftLocks(change);
        await auditAccount(change, 'unlock');
      }),
    endSessions: (asked) =>
      changeColleague(asked, async (change) => {
        await endSessions(change);
        await auditAccount(change, 'end_sessions');
      }),
    changeOwnPassword: ({ context, actor, body, address }) =>
      changeOwnPassword(context, actor, body, address),
  },
  { about: { table: 'admins', thing: 'admin' } },
);
