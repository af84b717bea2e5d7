import { resolveSchema } from './openapi-operations.js';

/** A URL or a form carries only text, so there only these are of the wrong type. */
const WRONG_TEXTS_BY_TYPE = {
  number: ['text', 'NaN', 'Infinity'],
  integer: ['text', 1.5],
  boolean: ['text'],
};
const WRONG_JSON_VALUES_BY_TYPE = {
  string: [1, true, {}, ['text']],
  number: ['1', {}],
  integer: ['1', 1.5, {}],
  boolean: ['true', 1],
  array: ['text', {}],
  object: ['text', 1],
};
const MALFORMED_TEXTS_BY_FORMAT = {
  uuid: ['42', "' OR 1=1 --", '00000000-0000-4000-8000-00000000000g'],
  date: ['tomorrow', '2027-02-30'],
  'date-time': ['tomorrow', '2027-02-30T10:00:00Z'],
};
const EXTREME_VALUES_BY_FORMAT_OR_TYPE = {
  uuid: ['00000000-0000-4000-8000-000000000000'],
  date: ['0000-01-01', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  string: ['', ' ', '%_\\\'"<&(:*', '\u0301', '🧘', '__proto__', '0000-01', '9999-12'],
  number: [0, -1, 1e-320, 1e308, -1e308, 90, -180],
  integer: [0, -1, 2 ** 31, Number.MAX_SAFE_INTEGER],
};

function listValuesPastLimits({ minLength, maxLength, minimum, maximum }) {
  return [
    minLength > 0 ? 'x'.repeat(minLength - 1) : undefined,
    maxLength && 'x'.repeat(maxLength + 1),
    minimum === undefined ? undefined : minimum - 1,
    maximum === undefined ? undefined : maximum + 1,
  ].filter((value) => value !== undefined);
}

/** Applies `listValues` to `schema`, and to each of its items and properties. */
function listNestedValues(unresolvedSchema, listValues) {
  const schema = resolveSchema(unresolvedSchema);
  const itemValues = schema.items ? listNestedValues(schema.items, listValues) : [];
  const propertyValues = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listNestedValues(property, listValues).map((value) => ({ [name]: value })),
  );
  return [...listValues(schema), ...itemValues.map((value) => [value]), ...propertyValues];
}

/** Values that the field must refuse. `encoding` is 'json' or 'text'. */
export function listInvalidValues(fieldSchema, encoding: string) {
  const wrongValuesByType = encoding === 'json' ? WRONG_JSON_VALUES_BY_TYPE : WRONG_TEXTS_BY_TYPE;
  const unstorableTexts = encoding === 'json' ? ['te\0xt', 'te\ud800xt'] : ['te\0xt'];
  return listNestedValues(fieldSchema, (schema) => [
    ...unstorableTexts,
    ...(wrongValuesByType[schema.type] ?? []),
    ...(MALFORMED_TEXTS_BY_FORMAT[schema.format] ?? []),
    ...(schema.enum ? ['unknown'] : []),
    ...listValuesPastLimits(schema),
  ]);
}

/** Values of the right type, which the field may accept or refuse. */
export function listExtremeValues(fieldSchema) {
  return listNestedValues(fieldSchema, ({ format, type, minimum, maximum, maxLength }) =>
    [
      ...(EXTREME_VALUES_BY_FORMAT_OR_TYPE[format ?? type] ?? []),
      null,
      minimum,
      maximum,
      maxLength && 'ﷺ'.repeat(maxLength),
    ].filter((value) => value !== undefined),
  );
}
