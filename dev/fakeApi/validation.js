import { createValidationError } from './errors';

class FieldError extends Error {}

const assertValid = (isValid, fieldCode) => {
  if (!isValid) {
    throw new FieldError(fieldCode);
  }
};

// A parser takes a field's value and returns it normalised, or throws a FieldError.

export const parseAny = value => value;

export const createTextParser =
  (maxLength, minLength = 1) =>
  value => {
    const text = value.trim();
    assertValid(text.length >= minLength, 'required');
    assertValid([...text].length <= maxLength, 'too_long');
    return text;
  };

export const createRangeParser = (minimum, maximum) => value => {
  assertValid(Number.isInteger(value), 'invalid');
  assertValid(value >= minimum && value <= maximum, 'out_of_range');
  return value;
};

export const parseName = createTextParser(120);
export const parseReason = createTextParser(500);

export const parseEmail = value => {
  const email = value.trim().toLowerCase();
  assertValid(/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email), 'invalid_email');
  return email;
};

export const parsePassword = value => {
  assertValid(value.length >= 10, 'too_short');
  assertValid(value.length <= 128, 'too_long');
  return value;
};

export const parseInstant = value => {
  assertValid(/(Z|[+-]\d\d:\d\d)$/.test(value), 'invalid');
  return new Date(value).toISOString();
};

/** Accepts international numbers only; the server also resolves national ones. */
export const parsePhone = value => {
  const phone = value.replace(/[\s().-]/g, '');
  assertValid(/^\+\d{8,15}$/.test(phone), 'invalid_phone');
  return phone;
};

/** Allows the field to be absent. */
export const makeOptional = parse => value =>
  value === undefined ? undefined : parse(value);

/** Allows the field to be absent, and reads null and '' as null. */
export const makeNullable = parse =>
  makeOptional(value => (value === null || value === '' ? null : parse(value)));

/** Makes every field of schema optional, as in a PATCH body. */
export const makePartial = schema =>
  Object.fromEntries(
    Object.entries(schema).map(([name, parse]) => [name, makeOptional(parse)]),
  );

/** Returns the fields of body that schema names, or throws a 422 that lists the invalid ones. */
export const parseBody = (body, schema, pathPrefix = '') => {
  const values = {};
  const fields = {};
  Object.entries(schema).forEach(([name, parse]) => {
    try {
      const value = parse(body[name]);
      Object.assign(values, value !== undefined && { [name]: value });
    } catch (error) {
      const code = error instanceof FieldError ? error.message : 'invalid';
      Object.assign(
        fields,
        error.body?.fields ?? {
          [pathPrefix + name]: body[name] === undefined ? 'required' : code,
        },
      );
    }
  });
  if (Object.keys(fields).length > 0) {
    throw createValidationError(fields);
  }
  return values;
};

const parseInstructions = instructions => {
  assertValid(instructions.length <= 20, 'too_long');
  return instructions.map((instruction, index) =>
    parseBody(
      instruction,
      {
        id: makeNullable(parseAny),
        text: createTextParser(500),
        remindOffsetMin: createRangeParser(0, 20160),
      },
      `instructions.${index}.`,
    ),
  );
};

/** The fields that a visit and a visit template share. */
export const VISIT_CONTENT_SCHEMA = {
  title: parseName,
  durationMin: createRangeParser(1, 1440),
  location: createTextParser(200),
  directionsDocId: makeNullable(parseAny),
  instructions: makeOptional(parseInstructions),
};
