import assert from 'node:assert/strict';
import { listPunches, type Punch } from '@paband/core/api/punches';
import { clocksDisagree } from '@paband/core/attendance/device-clock';
import { assertEqualsReplay } from '../sample-punches';
import type { Tap } from './device';
import { DAYS, type Stage } from './stage';

function checkTime({ at, flags }: Punch, { draft, trueTime }: Tap): void {
  const clockWasRight = Date.parse(draft.punch.at) === trueTime;
  if (flags.includes('clock_changed')) {
    assert.ok(!clockWasRight, 'an honest punch was moved');
    assert.ok(!clocksDisagree(Date.parse(at), trueTime), 'a punch was moved to a wrong time');
  } else {
    assert.equal(at, draft.punch.at, 'a punch was moved without a flag');
    assert.ok(clockWasRight || flags.includes('time_unverified'), 'a wrong clock went unnoticed');
  }
}

async function checkPhoto({ services }: Stage, punch: Punch, { photos }: Tap): Promise<void> {
  const stored = punch.photoRef && (await services.media.get(punch.photoRef));
  const photo = photos.find(({ bytes }) => stored && bytes.equals(stored));
  assert.ok(photo, 'a punch lost its photo');
  assert.equal(punch.verifyResult, photo.matches ? 'passed' : 'failed', 'a photo was misjudged');
}

/** Throws unless the server holds each saved tap once, as a replay in time order would judge it. */
export async function checkRecord(stage: Stage, taps: Tap[]): Promise<void> {
  const { items: punches } = await stage.admin.call(listPunches, { query: DAYS });
  for (const tap of taps) {
    const { id, type } = tap.draft.punch;
    const [punch, again] = punches.filter(each => each.id === id);
    if (!punch && !tap.saved) continue;
    assert.ok(punch, 'a punch was lost');
    assert.ok(!again, 'a punch was stored twice');
    assert.deepEqual([punch.employeeId, punch.type], [tap.actor.id, type], 'a punch was altered');
    checkTime(punch, tap);
    if (tap.photos.length > 0) await checkPhoto(stage, punch, tap);
  }
  const tapped = new Set(taps.map(({ draft }) => draft.punch.id));
  assert.ok(
    punches.every(({ id }) => tapped.has(id)),
    'a punch was made up',
  );

  for (const { id, shifts } of stage.actors) {
    assertEqualsReplay(
      shifts,
      punches.filter(({ employeeId }) => employeeId === id),
    );
  }

  const files = await stage.db
    .selectFrom('samples')
    .select('ref')
    .where('purpose', '<>', 'enrollment')
    .execute();
  const inUse = punches.filter(({ photoRef }) => photoRef);
  assert.equal(files.length, inUse.length, 'a photo that no punch uses was kept');
}
