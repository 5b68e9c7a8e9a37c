import type { ShiftSources } from '../schedules/model';
import { replay, type Verdict } from './replay';
import type { TimedPunch } from './sequence';
import { canPin } from './work-day';

type SequenceCause =
  | 'outside_day'
  | 'duplicate'
  | 'already_in'
  | 'not_in'
  | 'on_break'
  | 'not_on_break'
  | 'displaces_punch';

export interface SequenceFault {
  cause: SequenceCause;
  /** The new punch that does not count, or the old one that would stop counting. */
  punch: TimedPunch;
}

export interface Trial {
  fault: SequenceFault | null;
  /** The replaced punch and its double taps, one of which would otherwise take its place. */
  voidIds: string[];
  /** The punches after the change, and their verdicts. */
  punches: TimedPunch[];
  verdicts: Verdict[];
}

/** What a correction would do, without doing it. */
export function trial(
  sources: ShiftSources,
  existing: readonly TimedPunch[],
  { add, voidId }: { add: readonly TimedPunch[]; voidId?: string | null },
): Trial {
  const before = replay(sources, existing).verdicts;
  const voidIds = voidId ? [voidId, ...duplicatesOf(voidId, before)] : [];
  const punches = [...existing.filter(({ id }) => !voidIds.includes(id)), ...add];
  const { verdicts } = replay(sources, punches);
  const stray = add.find(({ pinnedDay, at }) => pinnedDay && !canPin(sources, pinnedDay, at));
  const fault: SequenceFault | null = stray
    ? { cause: 'outside_day', punch: stray }
    : faultIn(verdicts, before, add);
  return { fault, voidIds, punches, verdicts };
}

function duplicatesOf(id: string, verdicts: Verdict[]): string[] {
  const ids: string[] = [];
  let acceptedId: string | null = null;
  for (const { punch, outcome } of verdicts) {
    if (outcome === 'accepted') acceptedId = punch.id;
    else if (outcome === 'duplicate' && acceptedId === id) ids.push(punch.id);
  }
  return ids;
}

function faultIn(
  after: Verdict[],
  before: Verdict[],
  added: readonly TimedPunch[],
): SequenceFault | null {
  const rejected = after.filter(({ outcome }) => outcome !== 'accepted');
  const refused = rejected.find(({ punch }) => added.includes(punch));
  if (refused) return { cause: causeOf(refused), punch: refused.punch };

  const displaced = rejected.find(({ punch }) =>
    before.some(earlier => earlier.punch === punch && earlier.outcome === 'accepted'),
  );
  if (!displaced) return null;
  const cause = displaced.outcome === 'duplicate' ? 'duplicate' : 'displaces_punch';
  return { cause, punch: displaced.punch };
}

function causeOf({ punch, outcome, state }: Verdict): SequenceCause {
  if (outcome === 'duplicate') return 'duplicate';
  if (state === 'out') return 'not_in';
  if (state === 'on_break') return 'on_break';
  return punch.type === 'in' ? 'already_in' : 'not_on_break';
}
