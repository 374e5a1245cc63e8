import fc from 'fast-check';

const NESTING_DEPTH = 10_000;
const PLACEHOLDER = 'value-to-replace';

// JSON text, because several of these have no JavaScript value that JSON.stringify can write.
const EXTREME_JSON_VALUES = [
  ...['null', 'true', '[]', '{}', '[null]', '""', '" "'],
  ...['-1', '0.5', '2147483648', '9007199254740993', '1e308', '1e999', '5e-324'],
  ...['"\\u0000"', '"a\\u0000b"', '"\\ud800"', `"${'x'.repeat(50_000)}"`],
  ...['"0000-01-01T00:00:00Z"', '"9999-12-31T23:59:59-23:59"', '"2027-02-30"', '"0000-01-01"'],
  '{"__proto__":{"id":1},"toString":1,"length":1e9}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH),
];

/** Returns one copy of `value` per node, with that node replaced by PLACEHOLDER. */
function listTemplates(value) {
  if (typeof value !== 'object' || value === null) return [PLACEHOLDER];
  const nestedTemplates = Object.entries(value).flatMap(([key, child]) =>
    listTemplates(child).map((template) =>
      Object.assign(structuredClone(value), { [key]: template }),
    ),
  );
  return [PLACEHOLDER, ...nestedTemplates];
}

/** Generates the JSON text of `validBody` with one node replaced by an extreme or random value. */
export function createMutatedJsonArbitrary(validBody) {
  const replacementArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...EXTREME_JSON_VALUES) },
    { weight: 1, arbitrary: fc.json({ stringUnit: 'binary' }) },
  );
  return fc
    .tuple(fc.constantFrom(...listTemplates(validBody)), replacementArbitrary)
    .map(([template, replacement]) =>
      JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => replacement),
    );
}
