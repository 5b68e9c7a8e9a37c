import type { ShiftSources } from '../schedules/model';
import type { LocalDate } from '../time/dates';
import type { TimedPunch } from './sequence';
import { trial, type SequenceFault } from './trial';

/** A rejected punch, with the day on which it is shown. */
export interface Applicant extends TimedPunch {
  workDay: LocalDate;
}

export interface Admission {
  /** The corrections to make, each under the id of the punch that it replaces. */
  corrections: TimedPunch[];
  /** By id. An applicant in neither list has started to count by itself. */
  faults: Map<string, SequenceFault>;
}

function culpritOf({ punch }: SequenceFault, added: Applicant[]): Applicant | undefined {
  return (
    added.find(each => each === punch) ??
    added.filter(({ at }) => at <= punch.at).at(-1) ??
    added[0]
  );
}

/** All at once, since an `in` may fit only with its `out`. Those that do not fit drop out. */
function fitTogether(
  sources: ShiftSources,
  existing: readonly TimedPunch[],
  applicants: Applicant[],
): Admission {
  const faults = new Map<string, SequenceFault>();
  let added = applicants;
  for (;;) {
    const ids = new Set(added.map(({ id }) => id));
    const { fault } = trial(
      sources,
      existing.filter(({ id }) => !ids.has(id)),
      { add: added },
    );
    const culprit = fault && culpritOf(fault, added);
    if (!culprit) return { corrections: added, faults };
    if (fault.cause === 'not_in' && !culprit.pinnedDay) {
      // Its stint may have lapsed, and a correction that names the day can still close it.
      added = added.map(each => (each === culprit ? { ...each, pinnedDay: each.workDay } : each));
    } else {
      faults.set(culprit.id, fault);
      added = added.filter(each => each !== culprit);
    }
  }
}

/** Fits as many of one employee's rejected punches as can count among their `existing` ones. */
export function admit(
  sources: ShiftSources,
  existing: readonly TimedPunch[],
  applicants: readonly Applicant[],
): Admission {
  const inOrder = [...applicants].sort((a, b) => a.at - b.at);
  const known = new Set(existing.map(({ id }) => id));
  const first = fitTogether(
    sources,
    existing,
    inOrder.filter(({ id }) => !known.has(id)),
  );

  // A punch that was only out of order may have been waiting for one of those.
  const { punches, verdicts } = trial(sources, existing, { add: first.corrections });
  const stranded = new Set(
    verdicts.filter(({ outcome }) => outcome === 'bad_sequence').map(({ punch }) => punch.id),
  );
  const second = fitTogether(
    sources,
    punches,
    inOrder.filter(({ id }) => stranded.has(id)),
  );
  return {
    corrections: [...first.corrections, ...second.corrections],
    faults: new Map([...first.faults, ...second.faults]),
  };
}
