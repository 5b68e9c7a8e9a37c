import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { escapeRegExp, flattenObject } from 'es-toolkit';
import { en } from '../../src/i18n/locales/en';

// A key that the source asks for and the texts lack is a type error, so only the reverse is here.

const SOURCE = path.join(__dirname, '../../src');
const KEY_LIKE = /'([\w.:-]+)'|`((?:[\w.:-]|\${[^}]*})+)`/g;

/** Each string of a file that could be a key. A `${...}` in it stands for any name. */
function keyPatternsIn(code) {
  return [...code.matchAll(KEY_LIKE)]
    .map(([, quoted, template]) => (quoted ?? template).split(/\${[^}]*}/))
    .filter(parts => /[a-z]/i.test(parts.join('')))
    .map(parts => new RegExp(`^${parts.map(escapeRegExp).join('[\\w.]+')}$`));
}

const files = readdirSync(SOURCE, { recursive: true })
  .filter(name => /\.tsx?$/.test(name))
  .map(name => readFileSync(path.join(SOURCE, name), 'utf8'))
  .map(code => ({ code, patterns: keyPatternsIn(code) }));

function isUsed(namespace, key) {
  // A list is asked for as a whole, and so is a group whose members the server names.
  const short = [key, key.replace(/(_one|_other|\.\d+)$/, '')];
  const full = [...short, key.replace(/\.\w+$/, '')].map(name => `${namespace}:${name}`);
  return files.some(({ code, patterns }) => {
    const inScope = namespace === 'common' || code.includes(`'${namespace}'`);
    return [...full, ...(inScope ? short : [])].some(name =>
      patterns.some(each => each.test(name)),
    );
  });
}

test('the app asks for every text', () => {
  const unused = Object.entries(en).flatMap(([namespace, texts]) =>
    Object.keys(flattenObject(texts))
      .filter(key => !isUsed(namespace, key))
      .map(key => `${namespace}:${key}`),
  );
  expect(unused).toEqual([]);
});

test('a text that only another area has does not count as used', () => {
  expect(isUsed('auth', 'signIn.forgot')).toBe(true);
  expect(isUsed('payroll', 'signIn.forgot')).toBe(false);
});
