// Checks that are read off a resource's schema, so that no resource has to ask for them.
import { TimestampInput } from '@payments-admin/contract';
import { z } from 'zod';

const MAX_NAMES = 100;
const MAX_NAME_LENGTH = 100;

interface Outline {
  /** Those of an object, or of each object in a list. */
  fields?: Map<string, Outline>;
  isPastTime?: boolean;
}

function trace(schema: z.core.$ZodType): Outline {
  if (schema instanceof z.ZodPipe)
    return schema.in === TimestampInput.in
      ? { isPastTime: true }
      : { ...trace(schema.out), ...trace(schema.in) };
  if (schema instanceof z.ZodObject)
    return { fields: new Map(Object.entries(schema.shape).map(([name, field]) => [name, trace(field)])) };
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.map(trace);
    return {
      fields: new Map(options.flatMap(({ fields = [] }) => [...fields])),
      isPastTime: options.some(({ isPastTime }) => isPastTime),
    };
  }
  // Lists, and whatever is optional, nullable or has a default.
  return 'unwrap' in schema ? trace((schema as z.ZodOptional).unwrap()) : {};
}

const outlines = new WeakMap<z.ZodType, Outline>();

function outlineOf(schema: z.ZodType): Outline {
  const outline = outlines.get(schema) ?? trace(schema);
  outlines.set(schema, outline);
  return outline;
}

type Visitor = (value: unknown, outline: Outline | undefined, parent: string, name: string) => void;

/** Visits each field of `value`, as deep as the outline goes. */
function walk(value: unknown, outline: Outline, visit: Visitor, parent = ''): void {
  if (!outline.fields || typeof value !== 'object' || value === null) return;
  if (Array.isArray(value))
    return value.forEach((item, index) => walk(item, outline, visit, `${parent}${index}.`));
  for (const [name, inner] of Object.entries(value)) {
    const field = outline.fields.get(name);
    visit(inner, field, parent, name);
    if (field?.fields) walk(inner, field, visit, `${parent}${name}.`);
  }
}

/** The fields of a parsed record which say that something happened after `horizon`. */
export function timesAfter(horizon: string, schema: z.ZodType, record: unknown): string[] {
  const fields: string[] = [];
  walk(record, outlineOf(schema), (value, outline, parent, name) => {
    if (outline?.isPastTime && typeof value === 'string' && value > horizon) fields.push(parent + name);
  });
  return fields;
}

/** The names in valid records that their schema does not have, as in `isvFee` or `events.note`, if there are any. */
export function unknownFields(schema: z.ZodType, records: unknown[]): string[] | undefined {
  const names = new Set<string>();
  const collect: Visitor = (_value, outline, parent, name) => {
    if (!outline && names.size < MAX_NAMES)
      names.add(parent.replace(/\.\d+/g, '') + name.slice(0, MAX_NAME_LENGTH));
  };
  for (const record of records) walk(record, outlineOf(schema), collect);
  return names.size > 0 ? [...names].sort() : undefined;
}
