import type { z } from 'zod';
import type { Audience } from './permissions';
import type { Topic } from './topics';

/** Who may call an endpoint: anyone, any admin, or admins with one of some permissions. */
export type Access = 'public' | 'admin' | Audience;

type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Terms {
  access: Access;
  query?: z.ZodType;
  /** Without one, the answer is 204. */
  reply?: z.ZodType | 'file';
}

interface ReadTerms extends Terms {
  /** The app reads it again when one of these changes. */
  topics: readonly Topic[];
}

interface WriteTerms extends Terms {
  body?: z.ZodType;
  status?: 201;
  /**
   * The `Idempotency-Key` is optional unless this says otherwise. Only writes that require one are retried
   * automatically. `of another write` means that it names the write which this one is about, and is not used up.
   */
  key?: 'required' | 'of another write';
}

/** One call of the API, as both the server and the app know it. */
export interface Endpoint extends Partial<Pick<ReadTerms, 'topics'>>, WriteTerms {
  method: 'GET' | WriteMethod;
  /** Under `/api`, with `:name` for a parameter. */
  path: string;
}

export const read = <Path extends string, Own extends ReadTerms>(path: Path, terms: Own) => ({
  method: 'GET' as const,
  path,
  ...terms,
});

export const write = <Path extends string, Own extends WriteTerms>(
  method: WriteMethod,
  path: Path,
  terms: Own,
) => ({
  method,
  path,
  ...terms,
});

type NamesIn<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | NamesIn<Tail>
    : Rest
  : never;

export type ParamsOf<Called extends Endpoint> = Record<NamesIn<Called['path']>, string>;

export type ReplyOf<Called extends Endpoint, File> = Called extends { reply: infer Reply }
  ? Reply extends z.ZodType
    ? z.output<Reply>
    : File
  : void;
