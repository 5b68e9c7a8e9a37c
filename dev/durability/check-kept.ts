import assert from 'node:assert/strict';
import { getClockFacts } from '@paband/core/api/clock';
import { getPunchPhoto } from '@paband/core/api/punches';
import { difference } from 'es-toolkit';
import { ApiClient } from '../api-client';
import { assertEqualsReplay } from '../sample-punches';
import type { Rush } from './rush';

const idsOf = (punches: { id: string }[]): string[] => punches.map(({ id }) => id);

/** Throws unless this server gives back each acknowledged punch once, rightly judged, with its photo. */
export async function checkKept({ punchers }: Rush, url: string): Promise<void> {
  for (const { api, acknowledged } of punchers) {
    const phone = new ApiClient(url, api.accessToken);
    const { punches, calendar } = await phone.call(getClockFacts);
    const lost = difference(idsOf(acknowledged), idsOf(punches));
    assert.equal(lost.length, 0, `${lost.length} of ${acknowledged.length} punches were lost`);
    assert.equal(punches.length, acknowledged.length, 'a punch was stored twice');
    assertEqualsReplay(calendar, punches);

    for (const { id, photo } of acknowledged) {
      if (!photo) continue;
      const stored = await phone.call(getPunchPhoto, { params: { id } });
      assert.ok(stored.equals(photo), 'a photo was damaged');
    }
  }
}
