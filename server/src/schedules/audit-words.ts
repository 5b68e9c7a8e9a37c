import type { AuditValue } from '@paband/core/api/audit';
import type { SchedulePlan } from '@paband/core/api/schedules';
import type { Assignment, ShiftHours } from '@paband/core/schedules/model';

type Fields = Record<string, AuditValue>;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const DAY_OFF = 'Off';

function hoursInWords({ start, end, gap, breakMin }: ShiftHours): string {
  return `${start}–${gap ? `${gap.start} ${gap.end}–` : ''}${end} (${breakMin} min)`;
}

export function planFields(name: string, plan: SchedulePlan): Fields {
  const overrides = plan.overrides.map(day => `${WEEKDAYS[day.weekday]} ${hoursInWords(day)}`);
  return {
    name,
    ...plan,
    weekdays: plan.weekdays.map(weekday => WEEKDAYS[weekday]).join(', '),
    gap: plan.gap && `${plan.gap.start}–${plan.gap.end}`,
    overrides: overrides.join(', ') || null,
  };
}

export function assignmentFields(
  { scheduleId, rotation, from, to }: Assignment,
  schedules: { id: string; name: string }[],
): Fields {
  const nameOf = (id: string | null): string =>
    schedules.find(schedule => schedule.id === id)?.name ?? DAY_OFF;
  const steps = rotation?.map(step => `${nameOf(step.scheduleId)} × ${step.days}`);
  return {
    scheduleId: rotation ? null : nameOf(scheduleId),
    rotation: steps?.join(', ') ?? null,
    from,
    to,
  };
}
