import { expect, test } from 'vitest';
import { needsReview, type JudgedPunch } from '@paband/core/attendance/review';

const CLEAN: JudgedPunch = { syncState: 'synced', reason: null, verifyResult: 'passed', flags: [] };

test.each<[Partial<JudgedPunch>, boolean]>([
  [{}, false],
  [{ verifyResult: 'failed' }, true],
  [{ flags: ['outside_geofence'] }, false],
  [{ flags: ['outside_geofence', 'mock_location'] }, true],
  [{ syncState: 'rejected', reason: 'too_old' }, true],
  [{ syncState: 'rejected', reason: 'duplicate', flags: ['clock_changed'] }, false],
  [{ syncState: 'rejected', reason: 'voided' }, false],
  [{ syncState: 'pending', reason: 'matcher_unavailable' }, false],
])('a field worker’s punch with %j needs review: %s', (fields, needed) => {
  expect(needsReview({ ...CLEAN, ...fields }, true)).toBe(needed);
});

test('anyone else’s punch outside the fence needs review', () => {
  expect(needsReview({ ...CLEAN, flags: ['outside_geofence'] }, false)).toBe(true);
});
