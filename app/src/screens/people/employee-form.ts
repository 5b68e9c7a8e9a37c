import {
  type Employee,
  type EmployeeChanges,
  employeeInput,
  type EmployeeInput,
} from '@paband/core/api/employees';
import { date, flag, month } from '@paband/core/input/fields';
import type { LocalDate } from '@paband/core/time/dates';
import type { DefaultValues } from 'react-hook-form';
import type { InferType } from 'yup';
import { optionsAmong, type Workplace } from './useWorkplace';

export const employeeForm = employeeInput.shape({
  newlyJoining: flag.default(false),
  joinedOn: date.nullable().when('newlyJoining', { is: true, then: field => field.required() }),
  salaryFrom: month.nullable(),
  scheduleFrom: date.nullable(),
});
export type EmployeeValues = InferType<typeof employeeForm>;

function onlyChoice(choices: Workplace[keyof Workplace]): string | undefined {
  const options = optionsAmong(choices);
  return options.length === 1 ? options[0]?.value : undefined;
}

export function blankValues({ locations, schedules }: Workplace): DefaultValues<EmployeeValues> {
  return {
    name: '',
    code: '',
    cnic: '',
    phone: '',
    email: '',
    role: 'employee',
    locationId: onlyChoice(locations),
    scheduleId: onlyChoice(schedules),
    managerId: null,
    fieldWorker: false,
    verify: 'none',
    newlyJoining: false,
    joinedOn: null,
    leftOn: null,
    trackedFrom: null,
  };
}

export function valuesOf(employee: Employee, today: LocalDate): EmployeeValues {
  const values = {
    ...employee,
    salaryFrom: null,
    scheduleFrom: today,
    newlyJoining: employee.joinedOn !== null,
  };
  return employeeForm.cast(values, { stripUnknown: true });
}

export function inputOf({
  newlyJoining,
  ...values
}: EmployeeValues): EmployeeInput & EmployeeChanges {
  return {
    ...values,
    email: values.email ?? null,
    joinedOn: newlyJoining ? values.joinedOn : null,
  };
}

/** Only what was edited, so that saving undoes nothing that changed while the form was open. */
export function changesBetween(before: EmployeeValues, after: EmployeeValues): EmployeeChanges {
  const old: Record<string, unknown> = inputOf(before);
  const edited = Object.entries(inputOf(after)).filter(([field, value]) => value !== old[field]);
  return {
    ...Object.fromEntries(edited),
    ...(after.salaryFrom && { monthlySalaryPaisa: after.monthlySalaryPaisa }),
  };
}
