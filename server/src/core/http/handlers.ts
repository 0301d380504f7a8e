import type { Endpoint, ParamsOf, ReplyOf } from '@payments-admin/contract';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { Actor } from '../sessions/sessions';

type Parsed<Served, Part extends string> =
  Served extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A request that has passed its endpoint's checks. In a write by an admin, `db` is the write's transaction. */
export interface Asked<Served extends Endpoint> {
  context: Context;
  db: Db;
  actor: Served['access'] extends 'public' ? undefined : Actor;
  params: ParamsOf<Served>;
  query: Parsed<Served, 'query'>;
  body: Parsed<Served, 'body'>;
  key: Served extends { key: string } ? string : undefined;
  address: string;
  /** For sending a file. */
  reply: FastifyReply;
}

type Answer<Served extends Endpoint> = ReplyOf<Served, FastifyReply | Response>;
type Step<Served extends Endpoint> = (asked: Asked<Served>) => Promise<Answer<Served>>;

/** A write that must wait on the network, which it may do only once what it recorded has committed. */
export interface TwoSteps<Served extends Endpoint> {
  record: Step<Served>;
  /** Runs for a repeat too, and gives the reply. */
  finish(context: Context, recorded: Answer<Served>, isRepeat: boolean): Promise<Answer<Served>>;
}

export type Handler<Served extends Endpoint> = Step<Served> | TwoSteps<Served>;
