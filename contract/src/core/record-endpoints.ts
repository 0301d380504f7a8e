import { z } from 'zod';
import { read, write } from './endpoint';
import { pageOf } from './lists';
import type { Audience } from './permissions';
import { creationOf, editOf } from './records';
import type { Topic } from './topics';
import { Version } from './values';

interface Section {
  access: Audience;
  /** Where more may read than write. */
  readers?: Audience;
  topics: readonly Topic[];
}

const Deletion = z.object({ version: z.coerce.number<string>().pipe(Version).optional() });

/** Makes the usual endpoints of one kind of record, at `path` and `path/:id`. */
export function recordAt<Path extends string, Item extends z.ZodType>(
  path: Path,
  item: Item,
  { access, readers = access, topics }: Section,
) {
  const onOne = `${path}/:id` as const;
  const kind = {
    reads: <Query extends z.ZodType>(query: Query) => ({
      list: read(path, { access: readers, query, reply: pageOf(item), topics }),
      read: read(onOne, { access: readers, reply: item, topics }),
    }),
    create: <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) =>
      write('POST', path, { access, body: creationOf(fields), reply: item }),
    edit: <Body extends z.ZodType>(body: Body) => write('PATCH', onOne, { access, body, reply: item }),
  };
  return {
    ...kind,
    all: <Query extends z.ZodType, Shape extends z.ZodRawShape>(
      query: Query,
      fields: z.ZodObject<Shape>,
    ) => ({
      ...kind.reads(query),
      create: kind.create(fields),
      edit: kind.edit(editOf(fields)),
      remove: write('DELETE', onOne, { access, query: Deletion, reply: item }),
    }),
  };
}
