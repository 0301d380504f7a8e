import { Refusal } from '../refusal';
import type { Api } from './routing';

const MAX_DEPTH = 16;
const MAX_ITEMS = 5000;
const MAX_VALUES = 1_000_000;

function endOfString(json: string, opening: number): number {
  for (let at = json.indexOf('"', opening + 1); at !== -1; at = json.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (json[at - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return json.length;
}

/** A few megabytes of brackets parse into gigabytes, so the shape is measured first. */
function excessIn(json: string): string | undefined {
  const enclosing: number[] = [];
  let items = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') at = endOfString(json, at);
    else if (character === ']' || character === '}') items = enclosing.pop() ?? 0;
    else if (character === '[' || character === '{') {
      if (enclosing.push(items) > MAX_DEPTH) return `Nest at most ${MAX_DEPTH} levels deep`;
      items = 1;
      values++;
    } else if (character === ',') {
      if (++items > MAX_ITEMS) return `Send at most ${MAX_ITEMS} items in one list`;
      if (++values > MAX_VALUES) return `Send at most ${MAX_VALUES} values at a time`;
    }
  }
  return undefined;
}

export function readJsonBodies(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    const excess = excessIn(json);
    if (excess) done(new Refusal('too_large', excess));
    // Many clients name the type even when they send nothing.
    else if (json === '') done(null);
    else void parse(request, json, done);
  });
}
