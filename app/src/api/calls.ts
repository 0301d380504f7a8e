import type { Endpoint, ParamsOf, ReplyOf } from '@payments-admin/contract';
import type { AxiosRequestConfig, AxiosResponseHeaders } from 'axios';
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';
import { request } from './client';

const RETRIES = 2;

/** A scan or an export of many megabytes may come over a phone's connection. */
export const FILE_TIMEOUT_MS = 120_000;

export interface ServerFile {
  name: string;
  content: ArrayBuffer;
}

const AS_FILE: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  timeout: FILE_TIMEOUT_MS,
  transformResponse(content: ArrayBuffer, headers: AxiosResponseHeaders, status = 200): unknown {
    // A request for bytes gets its refusal as bytes too.
    if (status >= 400 && String(headers.get('content-type')).includes('json'))
      return JSON.parse(new TextDecoder().decode(content));
    return { name: /filename="(.+?)"/.exec(String(headers.get('content-disposition')))?.[1] ?? '', content };
  },
};

/** A filter may be given parsed, or as the text that a link holds. */
type FiltersOf<Called> = Called extends { query: infer Query extends z.ZodType }
  ? { [Name in keyof z.output<Query>]?: z.output<Query>[Name] | z.input<Query>[Name & keyof z.input<Query>] }
  : unknown;

type BodyOf<Called extends Endpoint> = Called extends { body: infer Body extends z.ZodType }
  ? Omit<NonNullable<z.input<Body>>, keyof ParamsOf<Called>>
  : unknown;

/** The path's parameters, with the fields of the query or the body. */
export type InputOf<Called extends Endpoint> = ParamsOf<Called> & FiltersOf<Called> & BodyOf<Called>;

export interface CallOptions extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onDownloadProgress'> {
  /** The `Idempotency-Key`. */
  key?: string;
  retries?: number;
}

export interface Call<Input, Reply> {
  (input: Input, options?: CallOptions): Promise<Reply>;
  endpoint: Endpoint;
}

export type Calls<Group extends Record<string, Endpoint>> = {
  [Name in keyof Group]: Call<InputOf<Group[Name]>, ReplyOf<Group[Name], ServerFile>>;
};

function send(
  endpoint: Endpoint,
  input: object,
  { key, retries, ...options }: CallOptions = {},
): Promise<unknown> {
  const fields: Record<string, unknown> = { ...input };
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  const mayRetry = endpoint.method === 'GET' || endpoint.key === 'required';
  return request({
    method: endpoint.method,
    url,
    [endpoint.query || endpoint.method === 'GET' ? 'params' : 'data']: fields,
    headers: { 'Idempotency-Key': key },
    'axios-retry': { retries: retries ?? (mayRetry ? RETRIES : 0) },
    ...(endpoint.reply === 'file' && AS_FILE),
    ...options,
  });
}

/** Lets a function stand for an endpoint in the cache, as one that reshapes its reply does. */
export const standingFor = <Input, Reply>(
  endpoint: Endpoint,
  call: (input: Input, options?: CallOptions) => Promise<Reply>,
): Call<Input, Reply> => Object.assign(call, { endpoint });

/** A typed function for each of the contract's endpoints. Each rejects with a `Refusal`. */
export const callsTo = <Group extends Record<string, Endpoint>>(endpoints: Group): Calls<Group> =>
  mapValues(endpoints, (endpoint) =>
    standingFor(endpoint, (input: object, options) => send(endpoint, input, options)),
  ) as Calls<Group>;
