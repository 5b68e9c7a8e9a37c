import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cannedAnswers } from './answers';

const AT = '2026-12-14T04:00:00.000Z';
const BODIES = {
  '/punches/sync': { punches: [{ id: randomUUID(), type: 'in', at: AT }] },
  '/corrections': {
    id: randomUUID(),
    date: '2026-12-14',
    requestedType: 'out',
    requestedAt: AT,
    reason: 'Forgot',
  },
};

test("every canned answer has the shape of the real server's", () => {
  for (const [{ path, response }, answer] of cannedAnswers({})) {
    const json = answer(BODIES[path], Date.parse(AT));
    if (response) expect(() => response.validateSync(json, { strict: true }), path).not.toThrow();
    else expect(json, path).toBeUndefined();
  }
});
