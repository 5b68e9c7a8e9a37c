import type { Month } from '../time/months';

export interface Salary {
  /** The first period paid at this salary. Null for the starting salary. */
  fromMonth: Month | null;
  paisa: number;
}

/** The salary with the latest start up to `month`. Of two with one start, the later in the list. */
export function salaryFor(salaries: readonly Salary[], month: Month): number {
  let inForce: Salary | undefined;
  for (const salary of salaries) {
    const from = salary.fromMonth ?? '';
    if (from <= month && from >= (inForce?.fromMonth ?? '')) inForce = salary;
  }
  return (inForce ?? salaries[0])?.paisa ?? 0;
}

/** `next` holds from its month on, in place of any later change. */
export function withSalary(salaries: readonly Salary[], next: Salary): Salary[] {
  return [...salaries.filter(({ fromMonth }) => (fromMonth ?? '') < (next.fromMonth ?? '')), next];
}
