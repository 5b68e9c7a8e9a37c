// Who may do what, written from the product's rules and never from an endpoint's `allow`. Each
// request is about the records of `employee`, whose manager is `manager`.

export const CALLERS = [
  'signedOut',
  'employee',
  'colleague',
  'manager',
  'otherManager',
  'admin',
  'otherCompany',
  'kiosk',
  'leaver',
  'formerKiosk',
] as const;

export type CallerName = (typeof CALLERS)[number];

/** `refused inside` is a batch that is answered 200, with its item turned down. */
export type Outcome = 'ok' | 'refused inside' | number;

interface Rule {
  /** Whoever is left out gets 403, or 401 when signed out. */
  gives: Partial<Record<CallerName, Outcome>>;
  routes: string[];
}

const all = (outcome: Outcome, ...callers: CallerName[]) =>
  Object.fromEntries(callers.map(caller => [caller, outcome]));

const ANY_ADMIN = all('ok', 'admin', 'otherCompany');
const ANY_SUPERVISOR = { ...ANY_ADMIN, ...all('ok', 'manager', 'otherManager') };
const ANY_PERSON = { ...ANY_SUPERVISOR, ...all('ok', 'employee', 'colleague') };
const THEIR_SUPERVISORS = {
  ...all('ok', 'manager', 'admin'),
  ...all(404, 'otherManager', 'otherCompany'),
};
const THEY_AND_SUPERVISORS = { ...THEIR_SUPERVISORS, employee: 'ok', colleague: 404 } as const;

const RULES: Record<string, Rule> = {
  'the request carries its own proof, or needs none': {
    gives: all('ok', ...CALLERS),
    routes: [
      'GET /health',
      'POST /auth/signup',
      'POST /auth/signin',
      'POST /auth/invite/accept',
      'POST /auth/reset/request',
      'POST /auth/reset/confirm',
      'POST /auth/refresh',
      'POST /devices/pair',
    ],
  },
  "a person's own account and company": {
    gives: ANY_PERSON,
    routes: ['GET /me', 'GET /me/clock', 'POST /auth/password', 'GET /company', 'GET /holidays'],
  },
  'a leaver can sign out too': {
    gives: { ...ANY_PERSON, leaver: 'ok' },
    routes: ['POST /auth/signout'],
  },
  'every device hands in its punches': {
    gives: { ...ANY_PERSON, ...all('ok', 'kiosk', 'leaver', 'formerKiosk') },
    routes: ['POST /punches/sync'],
  },
  'only a paired kiosk has the badges': { gives: { kiosk: 'ok' }, routes: ['POST /kiosk/cache'] },
  'an unpaired kiosk can still hand in scans, and leave': {
    gives: all('ok', 'kiosk', 'formerKiosk'),
    routes: ['POST /kiosk/scans', 'POST /kiosk/leave'],
  },
  "an admin's own company": {
    gives: ANY_ADMIN,
    routes: [
      'PATCH /company',
      'GET /company/setup',
      'GET /company/export',
      'POST /company/delete',
      'GET /audit',
      'POST /locations',
      'POST /schedules',
      'POST /holidays',
      'POST /employees/import',
      'GET /employees/import/template',
      'POST /employees/invites',
      'GET /devices',
      'GET /payroll/rules',
      'PUT /payroll/rules',
      'GET /payroll/periods',
      'GET /payroll/lines',
      'POST /payroll/preview',
      'POST /payroll/finalize',
      'GET /payroll/periods/{month}/pdf',
      'GET /payroll/periods/{month}/salaries',
      'GET /payroll/periods/{month}/attendance',
    ],
  },
  "an admin's, about one record": {
    gives: { admin: 'ok', otherCompany: 404 },
    routes: [
      'PUT /locations/{id}',
      'DELETE /locations/{id}',
      'POST /locations/{id}/restore',
      'PUT /schedules/{id}',
      'DELETE /schedules/{id}',
      'DELETE /schedules/{id}/versions/{from}',
      'POST /schedules/{id}/restore',
      'DELETE /holidays/{id}',
      'PATCH /employees/{id}',
      'POST /employees/{id}/deactivate',
      'POST /employees/{id}/reactivate',
      'POST /employees/{id}/invite',
      'POST /employees/{id}/badge',
      'POST /employees/{id}/enrollments/{kind}',
      'POST /employees/{id}/enrollments/{kind}/check',
      'POST /employees/{id}/assignments',
      'DELETE /employees/{id}/assignments/{assignmentId}',
      'DELETE /assignments/{id}',
      'PATCH /devices/{id}',
      'POST /devices/{id}/revoke',
      'POST /payroll/lines',
      'DELETE /payroll/lines/{id}',
    ],
  },
  "an admin's, where a form's field is a choice of record": {
    gives: { admin: 'ok', otherCompany: 422 },
    routes: ['POST /employees', 'POST /devices', 'POST /assignments', 'POST /badges/sheet'],
  },
  "a supervisor's own lists": {
    gives: ANY_SUPERVISOR,
    routes: ['GET /locations', 'GET /schedules', 'GET /review/counts'],
  },
  'any supervisor of the company': {
    gives: { ...ANY_SUPERVISOR, otherCompany: 404 },
    routes: ['GET /locations/{id}', 'GET /schedules/{id}'],
  },
  'anyone in the company, each with their own reach': {
    gives: { ...ANY_PERSON, otherCompany: 404 },
    routes: ['GET /employees'],
  },
  'their manager and the admin watch and decide': {
    gives: THEIR_SUPERVISORS,
    routes: [
      'GET /board',
      'GET /board/people',
      'GET /roster/cover',
      'GET /review/punches',
      'GET /review/days',
      'POST /review/days/confirm',
      'POST /punches',
      'POST /punches/accept',
      'POST /punches/{id}/void',
      'POST /corrections/{id}/approve',
      'POST /corrections/{id}/reject',
      'POST /leaves/{id}/approve',
      'POST /leaves/{id}/reject',
      'POST /leaves/{id}/cancel',
    ],
  },
  'attendance: the employee, their manager and the admin': {
    gives: THEY_AND_SUPERVISORS,
    routes: [
      'GET /employees/{id}',
      'GET /employees/{id}/assignments',
      'GET /employees/{id}/enrollments',
      'GET /employees/{id}/photo',
      'GET /roster',
      'GET /timesheet',
      'GET /punches',
      'GET /punches/{id}',
      'GET /punches/{id}/photo',
      'GET /punches/{id}/recording',
      'GET /corrections',
      'GET /corrections/{id}/preview',
      'GET /leaves',
      'POST /leaves',
    ],
  },
  'pay and consent: the employee and the admin': {
    gives: { ...THEY_AND_SUPERVISORS, manager: 403 },
    routes: [
      'GET /payslips',
      'GET /payslips/{id}',
      'GET /payslips/{id}/pdf',
      'DELETE /employees/{id}/enrollments/{kind}',
    ],
  },
  'only the employee withdraws a request': {
    gives: { ...THEY_AND_SUPERVISORS, ...all(403, 'manager', 'admin') },
    routes: ['POST /leaves/{id}/withdraw'],
  },
  'only the employee asks for their punch to be replaced': {
    gives: {
      employee: 'ok',
      ...all(422, 'colleague', 'manager', 'otherManager', 'admin', 'otherCompany'),
    },
    routes: ['POST /corrections'],
  },
};

export const ROUTES = Object.values(RULES).flatMap(rule => rule.routes);

export function expectedOutcome(route: string, caller: CallerName): Outcome {
  const { gives } = Object.values(RULES).find(rule => rule.routes.includes(route))!;
  return gives[caller] ?? (caller === 'signedOut' ? 401 : 403);
}

/** The caller with the widest reach among those whom the route serves. */
export function rightfulCaller(route: string): CallerName {
  const widestFirst = ['signedOut', 'kiosk', 'admin', 'employee'] as const;
  return widestFirst.find(caller => expectedOutcome(route, caller) === 'ok')!;
}
