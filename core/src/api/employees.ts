import { object, type InferType } from 'yup';
import { BIOMETRIC_KINDS, VERIFY_MODES } from '../attendance/vocabulary';
import { cnic, date, email, flag, mobile, month, oneOf, text, uuid, whole } from '../input/fields';
import { ADMINS, endpoint, PEOPLE, ROLES } from './endpoint';
import { bool, byId, choice, int, listOf, pageOf, paging, str } from './shapes';
import { SPREADSHEET_DOWNLOAD, spreadsheetFormat } from './spreadsheets';

export const EMPLOYEE_STATUSES = ['active', 'inactive'] as const;

const code = text(40);
const name = text(120);
const salary = whole(0, 10_000_000_000, 'salary_range');

const optionalFields = {
  email: email.nullable(),
  managerId: uuid.nullable(),
  joinedOn: date.nullable(),
  leftOn: date.nullable(),
  trackedFrom: date.nullable(),
};

export const employeeInput = object({
  code: code.required(),
  name: name.required(),
  cnic: cnic.required(),
  phone: mobile.required(),
  role: oneOf(ROLES).default('employee'),
  locationId: uuid.required(),
  scheduleId: uuid.required(),
  monthlySalaryPaisa: salary.required(),
  fieldWorker: flag.default(false),
  verify: oneOf(VERIFY_MODES).default('none'),
  ...optionalFields,
});
export type EmployeeInput = InferType<typeof employeeInput>;

const employeeChanges = object({
  code,
  name,
  cnic,
  phone: mobile,
  role: oneOf(ROLES),
  locationId: uuid,
  scheduleId: uuid,
  /** Today unless given. */
  scheduleFrom: date.nullable(),
  monthlySalaryPaisa: salary,
  /** The first pay period at the new salary: the current one unless given. */
  salaryFrom: month.nullable(),
  fieldWorker: flag,
  verify: oneOf(VERIFY_MODES),
  ...optionalFields,
});
export type EmployeeChanges = InferType<typeof employeeChanges>;

export const employeeShape = object({
  id: str,
  companyId: str,
  code: str,
  name: str,
  // A manager gets none of these four for anyone else.
  cnic: str.optional(),
  monthlySalaryPaisa: int.optional(),
  comingSalaries: listOf(object({ fromMonth: str, paisa: int })).optional(),
  /** Null until a badge is issued. */
  qrToken: str.nullable().optional(),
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
    managerId: uuid,
    /** Only managers and admins. */
    supervisors: flag,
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
  summary: "Add an employee and invite them. The owner's e-mail links the owner's account instead",
  allow: ADMINS,
  body: employeeInput,
  response: employeeShape.shape({ inviteCode: str.nullable() }),
  creates: true,
});

export const updateEmployee = endpoint({
  method: 'PATCH',
  path: '/employees/:id',
  summary: 'Change the fields given. Null clears an optional one',
  allow: ADMINS,
  params: byId,
  body: employeeChanges,
  response: employeeShape,
});

export const deactivateEmployee = endpoint({
  method: 'POST',
  path: '/employees/:id/deactivate',
  summary: "End an employee's access now, and their pay after `leftOn` (today unless given)",
  allow: ADMINS,
  params: byId,
  body: object({ leftOn: date.nullable() }),
  response: employeeShape,
});

export const reactivateEmployee = endpoint({
  method: 'POST',
  path: '/employees/:id/reactivate',
  summary: 'Undo a deactivation. Once their last pay is finalized, they join anew on `rejoinedOn`',
  allow: ADMINS,
  params: byId,
  body: object({ rejoinedOn: date.nullable() }),
  response: employeeShape,
});

export const inviteEmployee = endpoint({
  method: 'POST',
  path: '/employees/:id/invite',
  summary: 'A new invite code in place of the last, which also serves for a forgotten password',
  allow: ADMINS,
  params: byId,
  response: object({ inviteCode: str }),
  creates: true,
});

export const inviteWaitingEmployees = endpoint({
  method: 'POST',
  path: '/employees/invites',
  summary: 'Send new invite codes to all who have never signed in, and list them in a spreadsheet',
  allow: ADMINS,
  body: object({ format: spreadsheetFormat }),
  download: SPREADSHEET_DOWNLOAD,
});
