import { merchantEndpoints, RecordId, type StandingChange } from '@payments-admin/contract';
import { z } from 'zod';
import type { Handler } from '../../core/http/handlers';
import { serve, type Subject } from '../../core/http/serve';
import { invalidField } from '../../core/refusal';
import { createMerchant, editMerchant } from './edit';
import { readMerchant } from './read';
import { changeStanding, setPublished } from './standing';

/** What the routes under `/merchants/:id` are about. */
export const MERCHANT: Subject = { table: 'merchants', thing: 'merchant' };

const changingStanding =
  (change: StandingChange): Handler<typeof merchantEndpoints.close> =>
  ({ context, actor, params, body }) =>
    changeStanding(context, actor, params.id, change, body);

export const merchantRoutes = serve(
  merchantEndpoints,
  {
    read: ({ db, params }) => readMerchant(db, params.id),
    create({ context, actor, params, body }) {
      const { data: id, error } = RecordId.safeParse(params.id);
      if (error) throw invalidField('id', z.flattenError(error).formErrors.join());
      return createMerchant(context, actor, id, body);
    },
    edit: ({ context, actor, params, body }) => editMerchant(context, actor, params.id, body),
    publish: ({ context, actor, params, body }) => setPublished(context, actor, params.id, body),
    suspend: changingStanding('suspend'),
    reinstate: changingStanding('reinstate'),
    close: changingStanding('close'),
  },
  { about: MERCHANT },
);
