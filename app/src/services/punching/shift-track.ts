import type { Stint } from '@paband/core/attendance/stints';
import type { Shift } from '@paband/core/schedules/shifts';
import type { Instant } from '@paband/core/time/dates';

interface Span {
  state: 'in' | 'on_break';
  from: number;
  to: number;
}

/** Every position is a share of the track, which is the shift and any work before or after it. */
export interface ShiftTrack {
  spans: Span[];
  /** Null when the present is off the track. */
  now: number | null;
}

/** A break comes after its stint, to be drawn over it. */
function spansOf({ inAt, outAt, breaks }: Stint, now: Instant): Span[] {
  const to = outAt ?? Math.max(now, inAt);
  return [
    { state: 'in', from: inAt, to },
    ...breaks.map(({ startAt, endAt }): Span => ({
      state: 'on_break',
      from: startAt,
      to: endAt ?? Math.max(to, startAt),
    })),
  ];
}

export function shiftTrack(shift: Shift, stints: readonly Stint[], now: Instant): ShiftTrack {
  const spans = stints.flatMap(stint => spansOf(stint, now));
  const start = Math.min(shift.startsAt, ...spans.map(({ from }) => from));
  const end = Math.max(shift.endsAt, ...spans.map(({ to }) => to));
  const share = (at: Instant): number => (at - start) / (end - start);
  return {
    spans: spans.map(({ state, from, to }) => ({ state, from: share(from), to: share(to) })),
    now: now >= start && now <= end ? share(now) : null,
  };
}
