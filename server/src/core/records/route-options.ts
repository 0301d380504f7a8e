import { type Audience, creationOf, editOf, IdParams, pageOf } from '@payments-admin/contract';
import type { z } from 'zod';
import type { Db, TableName } from '../db/tables';
import { recordExists } from '../http/routing';
import { nounOf } from './kind';

/** The access rule and schemas of a record's usual routes. `readers` may be more than those who write. */
export function routeOptions<Item extends z.ZodType>(
  db: Db,
  kind: { table: TableName; thing: string; audience: Audience },
  item: Item,
  readers = kind.audience,
) {
  const config = { access: kind.audience };
  const response = { 200: item };
  const onOne = {
    config,
    preValidation: recordExists(db, kind.table, nounOf(kind)),
    schema: { params: IdParams, response },
  };
  const action = <Body extends z.ZodType>(body: Body) => ({ ...onOne, schema: { ...onOne.schema, body } });

  return {
    list: <Query extends z.ZodType>(querystring: Query) => ({
      config: { access: readers },
      schema: { querystring, response: { 200: pageOf(item) } },
    }),
    read: { config: { access: readers }, schema: onOne.schema },
    create: <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) => ({
      config,
      schema: { body: creationOf(fields), response },
    }),
    edit: <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) => action(editOf(fields)),
    action,
    remove: onOne,
  };
}
