import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { type DocumentPages, formatOf } from '@payments-admin/contract';
import pLimit from 'p-limit';
import { Refusal } from '../../../core/refusal';
import type { Conversion } from './converter';

const TIME_LIMIT_MS = 30_000;
// A large photo takes about a gigabyte while it is decoded.
const MOST_AT_ONCE = 2;
const MOST_WAITING = 20;

const EXTENSION = extname(import.meta.url);
const CONVERTER = new URL(`./converter${EXTENSION}`, import.meta.url);

const inTurn = pLimit(MOST_AT_ONCE);

function convert(format: string, bytes: Buffer, deadline: AbortSignal): Promise<Conversion | undefined> {
  if (deadline.aborted) return Promise.resolve(undefined);
  const converter = fork(CONVERTER, [format], {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    cwd: new URL('.', CONVERTER),
    env: {},
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    signal: deadline,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve) => {
    const giveUp = (): void => resolve(undefined);
    converter.once('message', resolve).once('close', giveUp).on('error', giveUp);
    converter.stdin?.on('error', giveUp).end(bytes);
  });
}

/** Draws a document that a web view cannot, as upright JPEGs. */
export async function pagesOf({
  contentType,
  bytes,
}: {
  contentType: string;
  bytes: Buffer;
}): Promise<DocumentPages> {
  const format = formatOf(contentType);
  if (!format?.isConverted) throw new Refusal('invalid', 'Only HEIC, TIFF and WebP documents are converted');
  if (inTurn.pendingCount >= MOST_WAITING)
    throw new Refusal('rate_limited', 'Many documents are being opened. Try again in a minute.');

  const deadline = AbortSignal.timeout(TIME_LIMIT_MS);
  const conversion = await inTurn(() => convert(format.name, bytes, deadline));
  return { pages: [], problem: conversion ? null : 'unfinished', ...conversion };
}
