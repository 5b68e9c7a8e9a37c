import { addDays, type LocalDate } from '../time/dates';
import type { ScheduleVersion } from './model';

export function versionOn(
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): ScheduleVersion | undefined {
  let inForce = versions[0];
  for (const version of versions) if (version.from <= date) inForce = version;
  return inForce;
}

/** `next` holds from its date up to the next edit. All other dates keep their hours. */
export function withVersion(
  versions: readonly ScheduleVersion[],
  next: ScheduleVersion,
): ScheduleVersion[] {
  const [first, ...edits] = versions;
  if (!first) return [next];
  return [
    first.from < next.from ? first : { ...first, from: addDays(next.from, -1) },
    ...edits.filter(edit => edit.from < next.from),
    next,
    ...edits.filter(edit => edit.from > next.from),
  ];
}
