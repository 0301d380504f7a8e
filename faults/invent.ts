export const NASTY_VALUES = [
  ...[null, undefined, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 10 ** 12, 10 ** 13, 2 ** 53, 1e300],
  ...[
    '',
    ' '.repeat(10),
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '😀',
    "'",
    '"',
    '\\',
    '%',
    '_',
    ',',
    '{',
    '$1',
    ':*&|!(',
    '\r\n',
  ],
  ...['1e3', 'NaN', '__proto__', 'constructor', 'x'.repeat(5000), '東'.repeat(200), '\ufdfa'.repeat(100)],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2026-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2026-07-01T24:00:00Z',
  ],
];

// What a schema's JSON form cannot say.
const BY_NAME = [
  [/email/i, ['jo@shop.example']],
  [/country/, ['GB', 'JP']],
  [/currency/, ['GBP', 'JPY']],
  [/phone/, ['+447400123456']],
  [/^code$/, ['123456']],
  [/^version$/, [1, 2, '1.2.3']],
  [/^status$/, ['active', 'open', 'failed']],
  [/Base64/, ['JVBERg==']],
];

/** Makes values that fit a JSON schema, with real ids where `idsFor` knows some. */
export const inventFrom = (faker, idsFor) =>
  function invent(schema, name) {
    const pick = faker.helpers.arrayElement;
    if (schema.anyOf ?? schema.oneOf) return invent(pick(schema.anyOf ?? schema.oneOf), name);
    if (schema.enum) return pick(schema.enum);
    if ('const' in schema) return schema.const;
    if (schema.format === 'date-time')
      return (name === 'updatedAt' ? new Date() : faker.date.anytime()).toISOString();
    if (schema.format === 'date') return faker.date.anytime().toISOString().slice(0, 10);

    switch (pick([schema.type].flat())) {
      case 'null':
        return null;
      case 'boolean':
        return faker.datatype.boolean();
      case 'integer':
      case 'number':
        return name === 'version' ? pick([1, 2]) : pick([schema.minimum ?? 0, schema.maximum ?? 9, 1, 50]);
      case 'array':
        return faker.helpers.multiple(() => invent(schema.items, name), { count: { min: 1, max: 3 } });
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([field]) => schema.required?.includes(field) || faker.datatype.boolean())
            .map(([field, child]) => [field, invent(child, field)]),
        );
      default: {
        const known = BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? idsFor(name);
        return known.length > 0 ? pick(known) : faker.string.alphanumeric(12);
      }
    }
  };

/** The value with one of its parts replaced by something nasty. */
export function corrupt(faker, value, depth = 0) {
  const keys = value !== null && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || (depth > 0 && faker.datatype.boolean(0.1)))
    return faker.helpers.arrayElement(NASTY_VALUES);
  // Parts that hold something are the ones worth spoiling.
  const filled = keys.filter((key) => JSON.stringify(value[key] ?? {}) !== '{}');
  const key = faker.helpers.arrayElement(filled.length > 0 ? filled : keys);
  return Object.assign(structuredClone(value), { [key]: corrupt(faker, value[key], depth + 1) });
}
