import { object, type InferType } from 'yup';
import { BIOMETRIC_KINDS, VERIFY_MODES } from '../attendance/vocabulary';
import { cnic, date, email, flag, mobile, oneOf, text, uuid, whole } from '../input/fields';
import { ADMINS, endpoint, PEOPLE, ROLES } from './endpoint';
import { bool, byId, choice, int, listOf, pageOf, paging, str } from './shapes';

const EMPLOYEE_STATUSES = ['active', 'inactive'] as const;

export const employeeInput = object({
  code: text(40).required(),
  name: text(120).required(),
  cnic: cnic.required(),
  phone: mobile.required(),
  email: email.nullable(),
  role: oneOf(ROLES).default('employee'),
  locationId: uuid.required(),
  scheduleId: uuid.required(),
  managerId: uuid.nullable(),
  monthlySalaryPaisa: whole(0, 10_000_000_000, 'salary_range').required(),
  fieldWorker: flag.default(false),
  verify: oneOf(VERIFY_MODES).default('none'),
  joinedOn: date.nullable(),
  leftOn: date.nullable(),
  trackedFrom: date.nullable(),
});

export const employeeShape = object({
  id: str,
  companyId: str,
  code: str,
  name: str,
  // A manager gets neither of these two for anyone else.
  cnic: str.optional(),
  monthlySalaryPaisa: int.optional(),
  phone: str,
  email: str.nullable(),
  role: choice(ROLES),
  locationId: str,
  scheduleId: str,
  managerId: str.nullable(),
  fieldWorker: bool,
  verify: choice(VERIFY_MODES),
  enrolled: listOf(choice(BIOMETRIC_KINDS)),
  status: choice(EMPLOYEE_STATUSES),
  inviteAccepted: bool,
  joinedOn: str.nullable(),
  leftOn: str.nullable(),
  trackedFrom: str.nullable(),
});
export type Employee = InferType<typeof employeeShape>;

export const listEmployees = endpoint({
  method: 'GET',
  path: '/employees',
  summary: "The employees in the caller's reach, by name",
  allow: PEOPLE,
  query: object({
    ...paging,
    search: text(120),
    status: oneOf(EMPLOYEE_STATUSES),
    locationId: uuid,
  }),
  response: pageOf(employeeShape),
});

export const getEmployee = endpoint({
  method: 'GET',
  path: '/employees/:id',
  summary: 'One employee',
  allow: PEOPLE,
  params: byId,
  response: employeeShape,
});

export const createEmployee = endpoint({
  method: 'POST',
  path: '/employees',
  summary: 'Add an employee and invite them',
  allow: ADMINS,
  body: employeeInput,
  response: employeeShape.shape({ inviteCode: str }),
  creates: true,
});
