// fast-check arbitraries: input that fits a schema, and ways to spoil it.
import fc from "fast-check";
import { z } from "zod";

const DEPTH = 20_000;

// JSON that JSON.stringify can't write. Each stands in a value under its name.
const RAW = {
  "<infinite>": "1e999",
  "<deep list>": "[".repeat(DEPTH) + "]".repeat(DEPTH),
  "<deep object>": `${'{"a":'.repeat(DEPTH)}1${"}".repeat(DEPTH)}`,
};

export const toJson = (value) =>
  JSON.stringify(value)?.replace(
    /"(<[a-z ]+>)"/g,
    (text, name) => RAW[name] ?? text,
  );

// These pass as text, so they reach the code behind the schemas.
const AWKWARD_WORDS = [
  ...["a\u0000b", "a\ud83d", "\udc00b", "😀", "__proto__", "constructor"],
  ...["toString", "<script>", "=1+1", "'; --", "%", "\\", "a\r\nb"],
];

const AWKWARD_DAYS = ["0000-01-01", "0001-01-01", "9999-12-31"];

const AWKWARD_INSTANTS = [
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z"],
  ...["0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"],
];

const junk = fc.oneof(
  fc.constantFrom(...AWKWARD_WORDS, "", " ", "\u0000", "x".repeat(6000)),
  fc.constantFrom(...AWKWARD_DAYS, ...AWKWARD_INSTANTS, "99999-01-01"),
  fc.constantFrom(0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308),
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { toString: 1 }),
  fc.constantFrom(...Object.keys(RAW), JSON.parse('{"__proto__":{"a":1}}')),
  fc.jsonValue({ maxDepth: 2 }),
);

const words = fc.constantFrom("Ada Marsh", "ph", ...AWKWARD_WORDS);
const now = new Date().toISOString();

const FORMATS = {
  uuid: fc.uuid(),
  date: fc.constantFrom(now.slice(0, 10), ...AWKWARD_DAYS),
  "date-time": fc.constantFrom(now, ...AWKWARD_INSTANTS.slice(0, 2)),
};

function fitting(schema, name, known) {
  if (known[name]) return known[name];
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { type, minimum = -1e308, maximum = 1e308 } = schema;
  const choices = schema.anyOf ?? type?.map?.((type) => ({ type }));
  if (choices) return fc.oneof(...choices.map((s) => fitting(s, name, known)));
  switch (type) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([field, inner]) => [field, fitting(inner, field, known)],
      );
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case "array":
      return fc.array(fitting(schema.items, "", known), { maxLength: 2 });
    case "string":
      return FORMATS[schema.format] ?? words;
    case "integer":
    case "number":
      return fc.constantFrom(1, minimum, maximum);
    case "boolean":
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** `known` holds arbitraries by field name, such as the ids of real rows. */
export const fittingInput = (schema, known) =>
  fitting(
    z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }),
    "",
    known,
  );

const pathsIn = (value) => [
  [],
  ...Object.entries(typeof value === "object" ? (value ?? {}) : {}).flatMap(
    ([key, inner]) => pathsIn(inner).map((path) => [key, ...path]),
  ),
];

function withValueAt(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = withValueAt(whole[key], rest, value);
  return copy;
}

/** The input as it is, or with one field at any depth replaced by junk. */
export const spoilt = (input) =>
  fc.oneof(
    input,
    fc.tuple(input, fc.nat(), junk).map(([whole, pick, value]) => {
      const paths = pathsIn(whole).slice(1);
      return withValueAt(whole, paths[pick % paths.length] ?? [], value);
    }),
  );

/** Percent-encodes anything, half an emoji included. */
export const inAddress = (value) =>
  new URLSearchParams({ v: typeof value === "string" ? value : toJson(value) })
    .toString()
    .slice("v=".length);

/** JUNK_SEED plays other inputs, and JUNK_TIMES that many times as many. */
export const forAll = (input, runs, holds) =>
  fc.assert(fc.asyncProperty(input, holds), {
    seed: Number(process.env.JUNK_SEED ?? 1),
    numRuns: runs * Number(process.env.JUNK_TIMES ?? 1),
    // The company changes with each run, so a smaller input proves nothing.
    endOnFailure: true,
    includeErrorInReport: true,
  });
