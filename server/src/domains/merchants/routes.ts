import {
  ACCESS,
  IdParams,
  MerchantDetail,
  MerchantEdit,
  NewMerchant,
  PublishRequest,
  RecordId,
  StandingChange,
  StandingRequest,
} from '@payments-admin/contract';
import { z } from 'zod';
import type { Db } from '../../core/db/tables';
import { recordExists, type Routes } from '../../core/http/routing';
import { invalidField } from '../../core/refusal';
import { createMerchant, editMerchant } from './edit';
import { readMerchant } from './read';
import { changeStanding, setPublished } from './standing';

/** The options of a route under `/merchants/:id`. */
export const partOfMerchant = (db: Db) => ({
  config: { access: ACCESS.merchants },
  preValidation: recordExists(db, 'merchants', 'merchant'),
});

export const merchantRoutes: Routes = (api, context) => {
  const { config, preValidation } = partOfMerchant(context.db);
  const oneMerchant = { params: IdParams, response: { 200: MerchantDetail } };

  api.get('/merchants/:id', { config, schema: oneMerchant }, ({ params }) =>
    readMerchant(context.db, params.id),
  );

  api.post(
    '/merchants/:id',
    { config, schema: { ...oneMerchant, params: z.object({ id: z.string() }), body: NewMerchant } },
    ({ actor, params, body }) => {
      // A bad id is a bad value here, not a missing record.
      const problem = RecordId.safeParse(params.id).error?.issues[0];
      if (problem) throw invalidField('id', problem.message);
      return createMerchant(context, actor, params.id, body);
    },
  );

  api.patch(
    '/merchants/:id',
    { config, preValidation, schema: { ...oneMerchant, body: MerchantEdit } },
    ({ actor, params, body }) => editMerchant(context, actor, params.id, body),
  );

  api.post(
    '/merchants/:id/publish',
    { config, preValidation, schema: { ...oneMerchant, body: PublishRequest } },
    ({ actor, params, body }) => setPublished(context, actor, params.id, body),
  );

  for (const change of StandingChange.options) {
    api.post(
      `/merchants/:id/${change}`,
      { config, preValidation, schema: { ...oneMerchant, body: StandingRequest } },
      ({ actor, params, body }) => changeStanding(context, actor, params.id, change, body.reason),
    );
  }
};
