import type { ShiftSources } from '../schedules/model';
import { shiftOn } from '../schedules/shifts';
import type { LocalDate } from '../time/dates';
import { DUPLICATE_WINDOW, stateAfter, typesAllowed, type TimedPunch } from './sequence';
import { isOpen, type Stint } from './stints';
import type { ClockState, PunchType } from './vocabulary';
import { canPin, lapseInstant, shiftClaiming } from './work-day';

type Outcome = 'accepted' | 'duplicate' | 'bad_sequence';

export interface Verdict<P extends TimedPunch = TimedPunch> {
  punch: P;
  outcome: Outcome;
  workDay: LocalDate;
  /** The state that the punch met. */
  state: ClockState;
}

export interface Replay<P extends TimedPunch = TimedPunch> {
  /** One for each punch, in the order in which they took effect. */
  verdicts: Verdict<P>[];
  stints: Stint[];
}

// Among punches of one instant, a stint ends before the next begins.
const TIE_ORDER: Record<PunchType, number> = { break_end: 0, out: 1, break_start: 2, in: 3 };

function inReplayOrder(a: TimedPunch, b: TimedPunch): number {
  return a.at - b.at || TIE_ORDER[a.type] - TIE_ORDER[b.type] || (a.id < b.id ? -1 : 1);
}

/** Runs one employee's punches through the state machine. Their order in the list has no effect. */
export function replay<P extends TimedPunch>(
  sources: ShiftSources,
  punches: readonly P[],
): Replay<P> {
  const machine = new ClockMachine<P>(sources);
  const sorted = [...punches].sort(inReplayOrder);
  const tied: P[] = [];
  sorted.forEach((punch, index) => {
    const tiedWithNext = sorted[index + 1]?.at === punch.at;
    if (tiedWithNext) tied.push(punch);
    else if (tied.length > 0) machine.takeTied([...tied.splice(0), punch]);
    else machine.take(punch);
  });
  return { verdicts: machine.verdicts, stints: machine.stints };
}

class ClockMachine<P extends TimedPunch> {
  readonly verdicts: Verdict<P>[] = [];
  readonly stints: Stint[] = [];
  private readonly sources: ShiftSources;
  /** The last accepted punch, and the stint that it is part of. */
  private last: { punch: P; stint: Stint } | null = null;

  constructor(sources: ShiftSources) {
    this.sources = sources;
  }

  take(punch: P): void {
    const stint = this.stintMetBy(punch);
    const state = this.stateIn(stint);
    if (this.last && this.isDuplicate(punch)) {
      this.verdicts.push({ punch, outcome: 'duplicate', workDay: this.last.stint.workDay, state });
    } else if (typesAllowed(state).includes(punch.type)) {
      this.last = { punch, stint: stint ? carryOn(stint, punch) : this.open(punch) };
      this.verdicts.push({ punch, outcome: 'accepted', workDay: this.last.stint.workDay, state });
    } else {
      const workDay = this.pinOf(punch) ?? this.likelyDayOf(punch);
      this.verdicts.push({ punch, outcome: 'bad_sequence', workDay, state });
    }
  }

  /** Time cannot order punches of one instant, so the state does: whichever fits goes next. */
  takeTied(punches: P[]): void {
    let waiting = punches;
    for (let next = this.nextOf(waiting); next; next = this.nextOf(waiting)) {
      this.take(next);
      waiting = waiting.filter(punch => punch !== next);
    }
  }

  private nextOf(waiting: P[]): P | undefined {
    const fitting = waiting.filter(punch =>
      typesAllowed(this.stateIn(this.stintMetBy(punch))).includes(punch.type),
    );
    const breakEnds = waiting.some(punch => punch.type === 'break_end');
    return (
      waiting.find(punch => this.isDuplicate(punch)) ??
      fitting.find(punch => breakEnds && punch.type === 'break_start') ??
      fitting[0] ??
      waiting[0]
    );
  }

  private isDuplicate({ type, at }: P): boolean {
    return this.last?.punch.type === type && at - this.last.punch.at <= DUPLICATE_WINDOW;
  }

  private stateIn(stint: Stint | null): ClockState {
    return stint && this.last ? stateAfter(this.last.punch.type) : 'out';
  }

  /** The unfinished stint that decides the state for this punch. */
  private stintMetBy(punch: P): Stint | null {
    const stint = this.last?.stint;
    if (!stint || stint.outAt !== null) return null;
    const pin = punch.type === 'in' ? null : this.pinOf(punch);
    if (pin === stint.workDay) return stint;
    // A correction to one day must not end a stint of a later one.
    if (pin !== null && pin < stint.workDay) return null;
    return isOpen(stint, punch.at) ? stint : null;
  }

  private pinOf({ pinnedDay, at }: P): LocalDate | null {
    return pinnedDay && canPin(this.sources, pinnedDay, at) ? pinnedDay : null;
  }

  private open(punch: P): Stint {
    const pin = this.pinOf(punch);
    const shift = pin ? shiftOn(this.sources, pin) : shiftClaiming(this.sources, punch.at);
    const stint: Stint = {
      workDay: shift.date,
      inId: punch.id,
      inAt: punch.at,
      outAt: null,
      lapsesAt: lapseInstant(this.sources, shift, punch.at),
      breaks: [],
    };
    this.stints.push(stint);
    return stint;
  }

  /** The day on which a rejected punch is shown, and to which its correction would go. */
  private likelyDayOf({ type, at }: P): LocalDate {
    const shift = shiftClaiming(this.sources, at);
    const stint = this.last?.stint;
    if (type === 'in' || !stint || stint.outAt !== null) return shift.date;
    // Past the middle of a new shift, a missing `in` is likelier than a stint that ran on.
    const ranOn =
      at < (shift.startsAt + shift.endsAt) / 2 && canPin(this.sources, stint.workDay, at);
    return isOpen(stint, at) || ranOn ? stint.workDay : shift.date;
  }
}

function carryOn(stint: Stint, { type, at }: TimedPunch): Stint {
  const lastBreak = stint.breaks[stint.breaks.length - 1];
  if (type === 'out') stint.outAt = at;
  else if (type === 'break_start') stint.breaks.push({ startAt: at, endAt: null });
  else if (lastBreak) lastBreak.endAt = at;
  return stint;
}
