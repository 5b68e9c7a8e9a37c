// Each file in fixtures/device-stores is what a release left on a phone that had no signal. The data
// is made up and the photo drawn. Add a file when the format changes, and never edit one.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { correctionInput } from '@paband/core/api/corrections';
import { sentPunch } from '@paband/core/api/sync';
import { HOUR } from '@paband/core/time/dates';
import { toByteArray } from 'base64-js';
import { store } from '../../../src/services/storage/store';
import {
  openApp,
  press,
  requestsTo,
  see,
  seeState,
  setSignal,
  sleepFor,
} from '../../support/app-on-phone';

const FOLDER = path.join(__dirname, '../../fixtures/device-stores');

test.each(readdirSync(FOLDER))(
  'the queue in %s opens offline, and is then sent whole',
  async file => {
    const { json, base64 } = JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
    await store.write([
      ...Object.entries(json).map(([key, value]) => [key, JSON.stringify(value)]),
      ...Object.entries(base64).map(([key, value]) => [key, toByteArray(value)]),
    ]);
    await sleepFor(6 * HOUR);
    setSignal(false);
    openApp();
    await seeState('In');
    await see('9:00 am – 6:00 pm');
    await press('3 Pending');

    setSignal(true);
    await see('Everything has been sent');
    const { body, files, at: arrivedAt } = requestsTo('/punches/sync').at(-1);
    const punches = body.punches.map(punch => sentPunch.validateSync(punch));
    expect(punches).toMatchObject([
      { type: 'in', at: expect.stringContaining('2026-12-14T04:00'), lat: 31.52, lng: 74.35 },
      { type: 'break_start', at: expect.stringContaining('2026-12-14T08:00') },
    ]);
    for (const { id, at, ageMs } of punches) {
      const [, photo] = Object.entries(base64).find(([key]) => key.endsWith(id));
      expect(files[`${id}.photo`]).toEqual(toByteArray(photo));
      expect(Math.abs(arrivedAt - ageMs - Date.parse(at))).toBeLessThan(60_000);
    }
    const request = correctionInput.validateSync(requestsTo('/corrections').at(-1).body);
    expect(request).toMatchObject({ requestedType: 'break_end', date: '2026-12-14' });
  },
);
