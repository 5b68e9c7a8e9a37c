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

/** `next` holds from its date on, in place of any later edit. Earlier dates keep their hours. */
export function withVersion(
  versions: readonly ScheduleVersion[],
  next: ScheduleVersion,
): ScheduleVersion[] {
  const [first] = versions;
  if (first && first.from >= next.from) return [{ ...first, from: addDays(next.from, -1) }, next];
  return [...versions.filter(version => version.from < next.from), next];
}
