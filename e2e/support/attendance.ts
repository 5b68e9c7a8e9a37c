import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { syncPunches } from '@paband/core/api/sync';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { addDays, localDate } from '@paband/core/time/dates';
import type { Page } from '@playwright/test';
import type { FormField } from '../../dev/api-client';
import { SHOP, type SampleWorker } from '../../dev/sample-company';

interface Extras {
  /** The paths of samples. */
  photo?: string;
  voice?: string;
  lat?: number;
  ageMs?: number;
}

/** 356 m from the shop. */
export const OUTSIDE = { lat: 31.5232 };

export const daysAgo = (days: number) => addDays(localDate(Date.now()), -days);

/** Hands in a punch as the worker's phone would, on finding signal now. */
export async function handIn(
  { api }: SampleWorker,
  type: PunchType,
  at: number,
  { photo, voice, ...fields }: Extras = {},
) {
  const id = randomUUID();
  const punch = {
    id,
    type,
    at: new Date(at),
    ageMs: Date.now() - at,
    ...SHOP,
    accuracyM: 20,
    platform: 'android',
    ...fields,
  };
  const samples = Object.entries({ photo, voice }).flatMap(([name, file]): FormField[] =>
    file ? [[`${id}.${name}`, readFileSync(file)]] : [],
  );
  await api.call(syncPunches, {
    form: [['batch', JSON.stringify({ punches: [punch] })], ...samples],
  });
}

/** A day's card in a phone's timesheet. */
export function dayCard(page: Page, date: string) {
  const [weekday, day, month] = new Date(date).toUTCString().split(' ');
  return page.getByRole('listitem', { name: `${weekday} ${Number(day)} ${month}`, exact: true });
}
