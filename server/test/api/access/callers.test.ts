import { omitBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { describe, expect, test } from 'vitest';
import { syncInput } from '../../../../dev/sample-punches';
import { pathsIn, withField } from './fields';
import { CALLERS, expectedOutcome, rightfulCaller, ROUTES } from './outcomes';
import { validPunch, validRequests } from './requests';
import { leaksIn } from './secrets';
import { useStage } from './stage';

const { server, places, attempt, requestFor } = useStage();

const isOpen = (route: string) => rightfulCaller(route) === 'signedOut';

/** These change only a sign-in, or file a punch or request that itself says who made it. */
const UNAUDITED = [
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/refresh',
  'POST /auth/signout',
  'POST /auth/password',
  'POST /company/delete',
  'POST /devices',
  'POST /punches/sync',
  'POST /corrections',
  'POST /kiosk/scans',
  'POST /payroll/preview',
];

test('every route in the served OpenAPI document has one rule and one request', async () => {
  const document = await fetch(`${server.url}/openapi.json`);
  const { paths } = (await document.json()) as { paths: Record<string, object> };
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(ROUTES.toSorted()).toEqual(served.sort());
  expect(Object.keys(validRequests(places.ours, 'admin')).sort()).toEqual(served);
});

test.for(ROUTES)('%s gives each caller their due and no more', async route => {
  for (const caller of CALLERS) {
    const answer = await attempt(route, caller);
    const { outcome, changes } = answer;
    const said = `${caller}: ${JSON.stringify(answer.body)?.slice(0, 300)}`;
    expect.soft(outcome, said).toBe(expectedOutcome(route, caller));
    if (outcome !== 'ok') expect.soft(changes, said).toEqual([]);

    // An open route answers whoever owns the password or code.
    const leaks = await leaksIn(answer, isOpen(route) ? 'employee' : caller, places);
    expect.soft(leaks, caller).toEqual([]);

    const { companyId } = (caller === 'otherCompany' ? places.theirs : places.ours).owner;
    const elsewhere = changes.filter(({ row }) => row.companyId !== companyId);
    if (!isOpen(route)) expect.soft(elsewhere, caller).toEqual([]);

    const request = requestFor(route, caller);
    if (request.query) {
      const query = omitBy(request.query, (_value, name) => name.endsWith('Id'));
      const unfiltered = await attempt(route, caller, { ...request, query });
      if (outcome === 'ok') expect.soft(unfiltered.outcome, caller).toBe('ok');
      expect.soft(await leaksIn(unfiltered, caller, places), `${caller}, unfiltered`).toEqual([]);
    }
  }
});

test.for([
  ['GET /employees/{id}', ['employee cnic', 'employee qrToken', 'employee salary']],
  ['GET /payslips/{id}/pdf', ['employee salary']],
  ['GET /payroll/periods/{month}/salaries', ['employee salary', 'admin name']],
  ['GET /company/export', ['employee salary', 'admin punch', 'admin correction', 'admin leave']],
  ['GET /audit', ['employee salary']],
] as const)("the admin's answer to %s would be caught in a manager's hands", async row => {
  const [route, secrets] = row;
  const leaks = await leaksIn(await attempt(route, 'admin'), 'manager', places);
  expect(leaks).toEqual(expect.arrayContaining([...secrets]));
});

test("another company's id or badge is refused wherever it stands in a request", async () => {
  let tried = 0;
  for (const route of ROUTES.filter(each => !isOpen(each))) {
    const caller = rightfulCaller(route);
    const [ours, theirs] = [requestFor(route, caller), requestFor(route, caller, places.theirs)];
    for (const path of pathsIn(ours)) {
      const foreign = get(theirs, path);
      if (typeof foreign !== 'string' || foreign === get(ours, path)) continue;
      const { outcome, changes } = await attempt(route, caller, withField(ours, path, foreign));
      expect.soft([404, 422, 'refused inside'], `${route} ${path}`).toContain(outcome);
      expect.soft(changes, `${route} ${path}`).toEqual([]);
      tried += 1;
    }
  }
  expect(tried).toBeGreaterThan(80);
});

test.for([
  'POST /punches',
  'POST /punches/accept',
  'POST /punches/{id}/void',
  'POST /review/days/confirm',
  'POST /corrections/{id}/approve',
  'POST /corrections/{id}/reject',
  'POST /leaves/{id}/approve',
  'POST /leaves/{id}/reject',
])("%s refuses a manager's own record", async route => {
  const request = requestFor(route, 'manager', { ...places.ours, employee: places.ours.manager });
  expect(await attempt(route, 'manager', request)).toMatchObject({ outcome: 403, changes: [] });
});

test("another company's badge makes no punch", async () => {
  const request = syncInput([validPunch(places.theirs)]);
  expect(await attempt('POST /punches/sync', 'kiosk', request)).toMatchObject({
    body: { results: [{ syncState: 'rejected', reason: 'invalid_badge' }] },
    changes: [],
  });
});

test("a colleague's phone cannot punch with someone's badge", async () => {
  const { changes } = await attempt('POST /punches/sync', 'colleague');
  const punches = changes.filter(({ table }) => table === 'punches');
  expect(punches).toMatchObject([{ row: { employeeId: places.ours.colleague.id } }]);
});

describe("a new record sent under the id of someone else's", () => {
  test.for(['colleague', 'kiosk', 'otherCompany'] as const)(
    'by %s neither shows nor changes it',
    async caller => {
      const { employee, colleague } = places.ours;
      const route = caller === 'kiosk' ? 'POST /kiosk/scans' : 'POST /corrections';
      const { qrToken } = colleague;
      const request = { ...employee.correction, reason: 'Mine', qrToken };
      const punch = { ...validPunch(places.ours), id: employee.punch.id, qrToken };

      const filed = await attempt(route, caller, { body: request });
      const synced = await attempt('POST /punches/sync', caller, syncInput([punch]));
      expect(await leaksIn(filed, caller, places)).toEqual([]);
      expect(JSON.stringify(synced.body)).not.toContain(employee.punch.at);
      const changed = [...filed.changes, ...synced.changes].map(({ row }) => row.employeeId);
      expect(changed).not.toContain(employee.id);
    },
  );
});

test('the audit log gains an entry with every change, and no route but deletion takes one away', async () => {
  const silent = [];
  for (const route of ROUTES) {
    const { changes } = await attempt(route, rightfulCaller(route));
    const entries = changes.filter(({ table }) => table === 'auditEntries');
    if (changes.length > 0 && !entries.some(({ kind }) => kind === 'added')) silent.push(route);
    const shrank = entries.some(({ kind }) => kind === 'gone');
    expect.soft(shrank, route).toBe(route === 'POST /company/delete');
  }
  expect(silent.sort()).toEqual(UNAUDITED.toSorted());
});
