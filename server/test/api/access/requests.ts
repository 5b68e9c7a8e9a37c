import type { ApiInput } from '../../../../dev/api-client';
import { OFFICE_HOURS, SHOP, TEST_PASSWORD } from '../../../../dev/sample-company';
import { enrollInput, syncInput } from '../../../../dev/sample-punches';
import { scriptedSample } from '../../support/scripted-matcher';
import { pkTime } from '../../support/test-server';
import type { CallerName } from './outcomes';
import type { Workplace } from './workplace';

type Requests = Record<string, ApiInput>;

const NEW_ID = '5d1f0c3e-7b1a-4c52-9e0d-2f6a8b4c7d19';
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const NOTE = { reviewNote: 'Asked the guard' };
const password = TEST_PASSWORD;

function accountRequests({ employee, inviteCode, resetCode }: Workplace): Requests {
  return {
    'GET /health': {},
    'POST /auth/signup': {
      body: { companyName: 'Indus Foods', ownerName: 'Sana', email: 'sana@example.com', password },
    },
    'POST /auth/signin': { body: { email: employee.phone, password } },
    'POST /auth/invite/accept': { body: { code: inviteCode, password } },
    'POST /auth/reset/request': { body: { email: employee.phone } },
    'POST /auth/reset/confirm': { body: { code: resetCode, password } },
    'POST /auth/refresh': { body: { refreshToken: employee.refreshToken } },
    'POST /auth/signout': {},
    'POST /auth/password': { body: { currentPassword: password, newPassword: 'lassi at noon' } },
    'GET /me': {},
    'GET /company': {},
    'PATCH /company': { body: { name: 'Ravi Mills', mapEnabled: true, retentionDays: 30 } },
    'GET /company/setup': {},
    'GET /company/export': {},
    'POST /company/delete': { body: { password } },
    'GET /audit': {},
  };
}

function peopleRequests(place: Workplace): Requests {
  const params = { id: place.employee.id };
  const location = { params: { id: place.location.id } };
  const site = { name: 'Mill', address: 'Multan Road', ...SHOP, radiusM: 200 };
  const person = {
    code: 'N1',
    name: 'Nadia Iqbal',
    cnic: '61101-2345678-2',
    phone: '0300 0000001',
    locationId: place.spareLocation.id,
    scheduleId: place.spareSchedule.id,
    managerId: place.otherManager.id,
    monthlySalaryPaisa: 4_500_000,
  };
  const sheet = [
    'code,name,cnic,phone,location,schedule,salary',
    'N2,Omar Farooq,6110123456783,03000000002,Shop,Day shift,45000',
  ].join('\n');
  return {
    'GET /locations': {},
    'POST /locations': { body: site },
    'GET /locations/{id}': location,
    'PUT /locations/{id}': { ...location, body: site },
    'DELETE /locations/{id}': { params: { id: place.spareLocation.id } },
    'POST /locations/{id}/restore': { params: { id: place.oldLocation.id } },
    'GET /employees': { query: { locationId: place.location.id, managerId: place.manager.id } },
    'POST /employees': { body: person },
    'GET /employees/{id}': { params },
    'PATCH /employees/{id}': { params, body: person },
    'POST /employees/{id}/deactivate': { params },
    'POST /employees/{id}/reactivate': { params: { id: place.leaver.id } },
    'POST /employees/{id}/invite': { params },
    'POST /employees/invites': {},
    'POST /employees/import': { form: [['file', Buffer.from(sheet)]] },
    'GET /employees/import/template': {},
    'GET /employees/{id}/enrollments': { params },
    'POST /employees/{id}/enrollments/{kind}': enrollInput(params.id, 'face'),
    'POST /employees/{id}/enrollments/{kind}/check': enrollInput(params.id, 'face', [
      scriptedSample(),
    ]),
    'DELETE /employees/{id}/enrollments/{kind}': { params: { ...params, kind: 'face' } },
    'GET /employees/{id}/photo': { params },
  };
}

function scheduleRequests(place: Workplace): Requests {
  const employeeId = place.employee.id;
  const params = { id: place.schedule.id };
  const leave = { params: { id: place.employee.leave.id } };
  const spare = place.spareSchedule.id;
  const plan = {
    ...OFFICE_HOURS,
    name: 'Split',
    gap: { start: '13:00', end: '14:00' },
    overrides: [{ weekday: 6, start: '09:00', end: '13:00', breakMin: 0 }],
  };
  const rotation = [params.id, spare].map(scheduleId => ({ scheduleId, days: 7 }));
  const roster = { query: { employeeId, locationId: place.location.id, scheduleId: params.id } };
  return {
    'GET /schedules': { query: { detailed: true } },
    'POST /schedules': { body: plan },
    'GET /schedules/{id}': { params },
    'PUT /schedules/{id}': { params, body: plan },
    'DELETE /schedules/{id}': { params: { id: spare } },
    'DELETE /schedules/{id}/versions/{from}': { params: { ...params, from: '2026-12-28' } },
    'POST /schedules/{id}/restore': { params: { id: place.oldSchedule.id } },
    'GET /employees/{id}/assignments': { params: { id: employeeId } },
    'POST /employees/{id}/assignments': { params: { id: employeeId }, body: { scheduleId: spare } },
    'DELETE /employees/{id}/assignments/{assignmentId}': {
      params: { id: employeeId, assignmentId: place.assignment.id },
    },
    'POST /assignments': { body: { employeeIds: [employeeId, place.colleague.id], rotation } },
    'DELETE /assignments/{id}': { params: { id: place.assignment.id } },
    'GET /roster': roster,
    'GET /roster/cover': roster,
    'GET /holidays': {},
    'POST /holidays': { body: { date: '2026-12-31', name: 'Stocktaking' } },
    'DELETE /holidays/{id}': { params: { id: place.holiday.id } },
    'GET /leaves': { query: { employeeId } },
    'POST /leaves': { body: { employeeId, from: '2026-12-15', to: '2026-12-16' } },
    'POST /leaves/{id}/approve': leave,
    'POST /leaves/{id}/reject': { ...leave, body: NOTE },
    'POST /leaves/{id}/withdraw': leave,
    'POST /leaves/{id}/cancel': { params: { id: place.approvedLeave.id } },
  };
}

/** A clock-in that is good from a kiosk, and from the phone of whoever sends it. */
export function validPunch({ employee }: Workplace) {
  return {
    id: NEW_ID,
    type: 'in',
    at: pkTime('2026-12-14T08:59'),
    ...SHOP,
    accuracyM: 10,
    qrToken: employee.qrToken,
    photo: scriptedSample(),
    voice: scriptedSample(),
  };
}

function attendanceRequests(place: Workplace): Requests {
  const { id: employeeId, punch, correction } = place.employee;
  const { date } = correction;
  const [thePunch, theCorrection] = [punch, correction].map(({ id }) => ({ params: { id } }));
  const month = { query: { employeeId, ...DECEMBER } };
  const board = { date, employeeId, locationId: place.location.id };
  const at = pkTime(`${date}T08:45`);
  const amendment = { date, reason: 'Came earlier', replacesPunchId: punch.id };
  return {
    'GET /me/clock': {},
    'POST /punches/sync': syncInput([validPunch(place)]),
    'GET /punches': month,
    'POST /punches': { body: { ...amendment, employeeId, type: 'in', at } },
    'GET /punches/{id}': thePunch!,
    'GET /punches/{id}/photo': thePunch!,
    'GET /punches/{id}/recording': thePunch!,
    'POST /punches/{id}/void': { ...thePunch, body: NOTE },
    'POST /punches/accept': { body: { ids: [punch.id] } },
    'GET /timesheet': month,
    'GET /board': { query: board },
    'GET /board/people': { query: { ...board, group: 'present' } },
    'GET /review/punches': month,
    'GET /review/days': month,
    'GET /review/counts': {},
    'POST /review/days/confirm': { body: { employeeId, date } },
    'GET /corrections': month,
    'POST /corrections': {
      body: { ...amendment, id: NEW_ID, requestedType: 'in', requestedAt: at },
    },
    'GET /corrections/{id}/preview': theCorrection!,
    'POST /corrections/{id}/approve': theCorrection!,
    'POST /corrections/{id}/reject': { ...theCorrection, body: NOTE },
  };
}

function kioskRequests(place: Workplace, caller: CallerName): Requests {
  const { id, qrToken } = place.employee;
  const params = { id: place.kiosk.id };
  const placement = { locationId: place.spareLocation.id, pin: '270914' };
  const { pinKey } = caller === 'formerKiosk' ? place.formerKiosk : place.kiosk;
  return {
    'POST /employees/{id}/badge': { params: { id } },
    'POST /badges/sheet': {
      body: { employeeIds: [id, place.colleague.id], locationId: place.location.id },
    },
    'GET /devices': {},
    'POST /devices': { body: placement },
    'POST /devices/pair': { body: { code: place.pairingCode, name: 'Canteen' } },
    'PATCH /devices/{id}': { params, body: { ...placement, name: 'Front gate' } },
    'POST /devices/{id}/revoke': { params },
    'POST /kiosk/cache': { body: { tags: ['stale'] } },
    'POST /kiosk/scans': {
      body: { id: NEW_ID, qrToken, requestedAt: pkTime('2026-12-14T08:50'), reason: 'No face' },
    },
    'POST /kiosk/leave': { body: { pinKey } },
  };
}

function payrollRequests({ employee, payslip, payLine }: Workplace): Requests {
  const finalized = { params: { month: payslip.month } };
  return {
    'GET /payroll/rules': {},
    'PUT /payroll/rules': {
      body: {
        basisDays: 'scheduled',
        latePolicy: 'per_minute',
        absenceDeduct: true,
        otMultiplier: 1.5,
        cutoffDay: 26,
      },
    },
    'GET /payroll/periods': {},
    'POST /payroll/preview': { body: { month: '2026-12' } },
    'POST /payroll/finalize': { body: { month: '2026-11', acknowledgeWarnings: true } },
    'GET /payroll/periods/{month}/pdf': finalized,
    'GET /payroll/periods/{month}/salaries': finalized,
    'GET /payroll/periods/{month}/attendance': finalized,
    'GET /payroll/lines': { query: { month: '2026-12' } },
    'POST /payroll/lines': {
      body: { month: '2026-12', employeeId: employee.id, label: 'Advance', amountPaisa: -100_000 },
    },
    'DELETE /payroll/lines/{id}': { params: { id: payLine.id } },
    'GET /payslips': { query: { employeeId: employee.id } },
    'GET /payslips/{id}': { params: { id: payslip.id } },
    'GET /payslips/{id}/pdf': { params: { id: payslip.id } },
  };
}

/** For each route, a request that succeeds for whoever has the right to make it. */
export function validRequests(place: Workplace, caller: CallerName): Requests {
  return {
    ...accountRequests(place),
    ...peopleRequests(place),
    ...scheduleRequests(place),
    ...attendanceRequests(place),
    ...kioskRequests(place, caller),
    ...payrollRequests(place),
  };
}
