import type {
  Schedule,
  ScheduleDetail,
  ScheduleInput,
  SchedulePlan,
} from '@paband/core/api/schedules';
import { bareHours } from '@paband/core/schedules/hours';
import { versionOn } from '@paband/core/schedules/versions';
import type { LocalDate } from '@paband/core/time/dates';
import { sortBy, uniq } from 'es-toolkit';
import { fromJson } from '../database/columns';
import { found } from '../http/problem';
import type { ScheduleRow } from './tables';

/** A week's plan in the one form in which it is stored, compared and shown. */
export function tidyPlan(plan: Omit<ScheduleInput, 'name'>): SchedulePlan {
  return {
    weekdays: uniq(plan.weekdays).sort((a, b) => a - b),
    ...bareHours(plan),
    graceMin: plan.graceMin,
    overrides: sortBy(plan.overrides ?? [], ['weekday']).map(override => ({
      weekday: override.weekday,
      ...bareHours(override),
    })),
  };
}

export function planOn(row: ScheduleRow, date: LocalDate): SchedulePlan {
  return tidyPlan(found(versionOn(fromJson(row.versions), date)));
}

export function presentSchedule(row: ScheduleRow, today: LocalDate): Schedule {
  return {
    id: row.id,
    companyId: row.companyId,
    name: row.name,
    ...planOn(row, today),
    archived: row.archived === 1,
    versions: fromJson(row.versions).map(version => ({ ...tidyPlan(version), from: version.from })),
  };
}

export function presentDetail(
  row: ScheduleRow,
  today: LocalDate,
  headcounts: Record<string, number>,
): ScheduleDetail {
  return {
    ...presentSchedule(row, today),
    headcount: headcounts[row.id] ?? 0,
  };
}
