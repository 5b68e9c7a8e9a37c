import type { Endpoint } from '@paband/core/api/endpoint';
import { uniqBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import fc from 'fast-check';
import type { AnyObjectSchema } from 'yup';
import type { ApiInput, FormField } from '../../../../dev/api-client';
import { pathsIn, withField, type FieldPath } from './fields';

const cursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_RECORD = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [null],
  [[1]],
  {},
  { toString: 0 },
  { length: 1e9 },
];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 1e308, '1e999', 'NaN', '٣'];
const TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e😀', `'"; --%_\\`, '__proto__'];
const DATES = ['2026-02-30', '0000-00-00', '2026-13', '9999-12-31', '1950-01-01', '2099-12-31'];
const TIMES = ['24:00', '2026-12-14T25:61Z', '1950-01-01T00:00+23:59', '2099-12-31T23:59Z'];
const OTHERS = ['2000-01', '2099-12', NO_RECORD, 'x'.repeat(3000)];
const CURSORS = [
  ...[{}, [], [null], [-1], [2 ** 53 - 1], [1e308], ['\0', '\0'], ['\ud800', '\ud800']],
  ...[[2 ** 53 - 1, 'x'], ['x', 2 ** 53 - 1], ['x', 2 ** 53 - 1, 'x'], ['x', 'x', 'x'], ['x']],
].map(cursor);

/** Each field gets one value of each family. `MALFORMED=all` tries every value. */
const FAMILIES: unknown[][] = [WRONG_TYPES, NUMBERS, TEXTS, [...DATES, ...TIMES, ...OTHERS]];

function valuesFor(path: FieldPath, seed: number) {
  if (path.at(-1) === 'cursor') return [...CURSORS, 'not a cursor'];
  if (process.env.MALFORMED === 'all') return FAMILIES.flat();
  const oneOfEach = fc.tuple(...FAMILIES.map(family => fc.constantFrom(...family)));
  return fc.sample(fc.noBias(oneOfEach), { seed, numRuns: 1 })[0]!;
}

/** Those that the request holds, and the optional ones that it leaves out. */
function fieldsOf(endpoint: Endpoint, { params, query, body }: ApiInput) {
  const declared = (['query', 'body'] as const).flatMap(part =>
    Object.keys((endpoint[part] as AnyObjectSchema)?.fields ?? {}).map(name => [part, name]),
  );
  const given = pathsIn({ params, query, body }).filter(path => path.length > 1);
  return uniqBy([...given, ...declared, ...(endpoint.body ? [['body']] : [])], String);
}

/** An address can hold only whole text. */
function inAddress(value: unknown) {
  return Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();
}

function* spoiledForms(form: FormField[]): Generator<[string, FormField[]]> {
  for (const [i, [name, value]] of form.entries()) {
    yield [`no ${name}`, form.toSpliced(i, 1)];
    yield [`${name} twice`, [...form, [name, value]]];
    yield [`${name} renamed`, form.with(i, ['__proto__', value])];
    const half = value.slice(value.length / 2);
    for (const other of [
      half,
      '',
      '\0',
      'null',
      Buffer.alloc(0),
      Buffer.from('PK\x03\x04\0\xff'),
    ]) {
      yield [`${name} = ${JSON.stringify(String(other))}`, form.with(i, [name, other])];
    }
  }
}

/** A valid request with one thing wrong at a time, each with a name for what is wrong. */
export function* spoiledRequests(
  endpoint: Endpoint,
  valid: ApiInput,
  seed: number,
): Generator<[string, ApiInput]> {
  for (const [i, path] of fieldsOf(endpoint, valid).entries()) {
    for (const value of valuesFor(path, seed * 1000 + i)) {
      if (value === get(valid, path)) continue;
      const fault = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
      yield [fault, withField(valid, path, path[0] === 'body' ? value : inAddress(value))];
    }
  }
  for (const [fault, form] of spoiledForms(valid.form ?? [])) yield [fault, { ...valid, form }];
}

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=cut';
const PART = '--cut\r\nContent-Disposition: form-data; name="batch"';
const NAMELESS = '--cut\r\nContent-Disposition: form-data; filename="a"\r\n\r\nabc\r\n--cut--';

export const BROKEN_BODIES: [fault: string, mediaType: string, body: string][] = [
  ['no JSON', JSON_TYPE, ' '],
  ['JSON cut short', JSON_TYPE, '{"name": "Ali'],
  ['JSON with a NUL', JSON_TYPE, '{"name": "\0"}'],
  ['JSON with a prototype', JSON_TYPE, '{"__proto__": {"role": "admin"}}'],
  ['JSON nested deeply', JSON_TYPE, '['.repeat(20_000) + ']'.repeat(20_000)],
  ['plain text', 'text/plain', 'name=Ali'],
  ['XML', 'application/xml', '<name/>'],
  ['a form with no boundary', 'multipart/form-data', `${PART}\r\n\r\n{}\r\n--cut--`],
  ['a form with no parts', FORM_TYPE, '--cut--'],
  ['a form cut in a header', FORM_TYPE, PART],
  ['a form cut in a file', FORM_TYPE, `${PART}; filename="a"\r\n\r\nabc`],
  ['a form with a nameless file', FORM_TYPE, `${PART}\r\n\r\n{"punches":[]}\r\n${NAMELESS}`],
  ['a form with bad JSON', FORM_TYPE, `${PART}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n{\r\n--cut--`],
];
