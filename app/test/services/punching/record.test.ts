import { addDays, instantAt, localTime, toIso } from '@paband/core/time/dates';
import canned from '../../../../dev/stand-in/canned.json';
import {
  closingRequests,
  instantAfter,
  stillOnDutyRequests,
} from '../../../src/services/punching/lapse';
import { ownRecord } from '../../../src/services/punching/own-record';
import { shiftTrack } from '../../../src/services/punching/shift-track';
import { standingOf, unansweredRejections } from '../../../src/services/punching/standing';
import { resultFor, tap } from '../../support/queue-rig';

const MONDAY = '2026-12-14';
const TUESDAY = addDays(MONDAY, 1);
const at = (time: string, date = MONDAY) => instantAt(date, time);

function stored(type: string, time: string, fields = {}) {
  const { punch } = tap(type, at(time));
  return {
    ...canned.punch,
    ...canned.result,
    ...punch,
    receivedAt: punch.at,
    workDay: MONDAY,
    ...fields,
  };
}

function queued(type: string, time: string) {
  const draft = tap(type, at(time));
  return { kind: 'punch', id: draft.punch.id, ...draft };
}

/** A 09:00 to 18:00 worker's record, on a phone that has restarted since its last contact. */
function recordOf(punches, entries = [], corrections = []) {
  const facts = { ...canned.clock, serverTime: toIso(at('08:00')), punches, corrections };
  return ownRecord(
    { facts, deviceTime: at('08:00'), stamp: { elapsedMs: 0, bootId: null } },
    entries,
  );
}

const inWords = requests =>
  requests.map(
    each => `${each.requestedType} ${localTime(Date.parse(each.requestedAt))} for ${each.date}`,
  );

test('queued punches count toward the state and the hours, once each', () => {
  const clockIn = queued('in', '09:00');
  const record = recordOf(
    [stored('in', '09:00', { id: clockIn.id })],
    [clockIn, queued('break_start', '13:00'), queued('break_end', '13:30')],
  );
  expect(record.punches.map(({ syncState }) => syncState)).toEqual([
    'synced',
    'pending',
    'pending',
  ]);
  expect(standingOf(record, at('15:00'), null)).toMatchObject({
    state: 'in',
    runningMin: 330,
    restsOn: null,
  });
});

test('a rejected punch does not count, and stays in view until it is requested', () => {
  const entry = queued('in', '09:00');
  const entries = [
    {
      ...entry,
      result: resultFor(entry.id, { syncState: 'rejected', reason: 'outside_geofence' }),
    },
  ];
  expect(standingOf(recordOf([], entries), at('10:00'), null).state).toBe('out');
  expect(unansweredRejections(recordOf([], entries), at('10:00'))).toHaveLength(1);

  const request = {
    ...canned.correction,
    id: 'request',
    date: MONDAY,
    requestedType: 'in',
    requestedAt: entry.punch.at,
    replacesPunchId: entry.id,
  };
  const requested = recordOf([], entries, [request]);
  expect(unansweredRejections(requested, at('10:00'))).toEqual([]);
  expect(standingOf(requested, at('10:00'), null)).toMatchObject({
    state: 'in',
    punchedState: 'out',
    restsOn: 'request',
  });
});

test('"I am already In" lapses as a clock-in would', () => {
  const stateAt = (now: number) => standingOf(recordOf([]), now, at('12:00')).state;
  expect([stateAt(at('18:00')), stateAt(at('08:30', TUESDAY))]).toEqual(['in', 'out']);
});

describe('after a lapse', () => {
  const now = at('08:30', TUESDAY);
  const lapsed = record => standingOf(record, now, null).lapsedStint;

  test('an open break is closed before the clock-out, and an impossible time is refused', () => {
    const record = recordOf([stored('in', '09:00'), stored('break_start', '13:00')]);
    const stint = lapsed(record);
    const leftAt = (time: string) =>
      inWords(
        closingRequests(record, stint, { at: instantAfter(stint, time), now, reason: 'Forgot' }),
      );
    expect(leftAt('01:00')).toEqual([`break_end 14:00 for ${MONDAY}`, `out 01:00 for ${MONDAY}`]);
    expect(leftAt('12:00')).toEqual([]);
  });

  test('someone still on duty asks for the time until now', () => {
    const record = recordOf([stored('in', '09:00')]);
    expect(inWords(stillOnDutyRequests(record, lapsed(record), now, 'On duty'))).toEqual([
      `out 08:30 for ${MONDAY}`,
    ]);
  });

  test("someone who came the night before asks to move that clock-in to the morning's shift", () => {
    const record = recordOf([stored('in', '23:00')]);
    const requests = stillOnDutyRequests(record, lapsed(record), now, 'On duty');
    expect(inWords(requests)).toEqual([`in 23:00 for ${TUESDAY}`]);
    expect(requests[0].replacesPunchId).toBe(record.punches[0].id);
  });
});

test("the shift's track stretches to hold overtime", () => {
  const record = recordOf([
    stored('in', '10:00'),
    stored('break_start', '13:00'),
    stored('break_end', '14:00'),
  ]);
  const { shift, stints } = standingOf(record, at('19:00'), null);
  expect(shiftTrack(shift, stints, at('19:00'))).toEqual({
    spans: [
      { state: 'in', from: 0.1, to: 1 },
      { state: 'on_break', from: 0.4, to: 0.5 },
    ],
    now: 1,
  });
});
