import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listAuditEntries } from '@paband/core/api/audit';
import { getMe } from '@paband/core/api/auth';
import { deleteCompany, exportCompany } from '@paband/core/api/company';
import { enroll } from '@paband/core/api/enrollments';
import { addPayLine } from '@paband/core/api/pay-lines';
import { finalizePayroll, savePayrollRules } from '@paband/core/api/payroll';
import { syncPunches } from '@paband/core/api/sync';
import { DEFAULT_PAYROLL_RULE } from '@paband/core/payroll/model';
import { toIso } from '@paband/core/time/dates';
import { mapValues } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import type { FormField } from '../../../../dev/api-client';
import {
  hire,
  sampleCompany,
  SHOP,
  TEST_PASSWORD,
  type SampleCompany,
} from '../../../../dev/sample-company';
import { badgeOf, pairKiosk } from '../../../../dev/sample-kiosk';
import { companyTables } from '../../../src/company/table-layouts';
import { createCompanyTable } from '../../../src/database/first-release/create-table';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { invite, trySignIn } from '../auth/accounts';

const server = useTestServer();

const LOANS = 1100;

// Stands for a table of a later release, of which the code knows nothing.
beforeAll(() =>
  createCompanyTable(server.services.database.acrossCompanies.schema, 'staffLoans', {
    columns: { month: 'text', serial: 'int' },
    key: ['month', 'serial'],
  }),
);
afterEach(() => void vi.restoreAllMocks());

async function busyCompany() {
  const company = await sampleCompany(server.api);
  const { companyId } = company.owner;
  const worker = await hire(company, { verify: 'face', name: 'عاصمہ بی بی' });
  await invite(company);
  const samples = [1, 2, 3].map((): FormField => ['sample', scriptedSample()]);
  await company.admin.call(enroll, {
    params: { id: worker.id, kind: 'face' },
    form: [['consent', 'true'], ...samples],
  });
  const punch = {
    id: randomUUID(),
    type: 'in',
    at: toIso(server.clock.now),
    ...SHOP,
    accuracyM: 9,
  };
  const photo = scriptedSample();
  await worker.api.call(syncPunches, {
    form: [
      ['batch', JSON.stringify({ punches: [punch] })],
      [`${punch.id}.photo`, photo],
    ],
  });
  const kiosk = await pairKiosk(company);
  const qrToken = await badgeOf(company, worker);
  const month = '2026-11';
  await company.admin.call(savePayrollRules, { body: DEFAULT_PAYROLL_RULE });
  await company.admin.call(addPayLine, {
    body: { month, employeeId: worker.id, label: 'Eid bonus', amountPaisa: 500_000 },
  });
  await company.admin.call(finalizePayroll, { body: { month, acknowledgeWarnings: true } });
  const loans = Array.from({ length: LOANS }, (_, serial) => ({
    month: `2026-0${serial % 3}`,
    serial,
  }));
  await server.services.database
    .forCompany(companyId)
    .insertMany('staffLoans' as never, loans as never);
  return { ...company, companyId, worker, punch, photo, kiosk, qrToken };
}

async function exportOf({ admin }: SampleCompany, query = {}) {
  const zip = unzipSync(await admin.call(exportCompany, { query }));
  return mapValues(zip, bytes => Buffer.from(bytes).toString());
}

/** Every row of the company, by table, read without the code under test. */
async function rowsOf(companyId: string) {
  const { acrossCompanies } = server.services.database;
  const rows: Record<string, Record<string, unknown>[]> = {};
  for (const { name, columns } of await acrossCompanies.introspection.getTables()) {
    if (!columns.some(column => column.name === 'companyId')) continue;
    const query = sql<
      Record<string, unknown>
    >`select * from ${sql.table(name)} where "companyId" = ${companyId}`;
    rows[name] = (await query.execute(acrossCompanies)).rows;
  }
  return rows;
}

const filesOf = (companyId: string) => readdirSync(path.join(server.folder, 'media', companyId));

it("every table is exported and deleted with its company, unless it holds no company's data", async () => {
  const { database } = server.services;
  const covered = new Set<string>((await companyTables(database)).map(table => table.name));
  const tables = await database.acrossCompanies.introspection.getTables();
  const leftOut = tables.map(table => table.name).filter(name => !covered.has(name));
  expect(leftOut.sort()).toEqual(['attemptCounts', 'installation']);
});

describe('the export', () => {
  it('holds every row of every table, apart from sign-ins and codes', async () => {
    const company = await busyCompany();
    const files = await exportOf(company);
    const { sessions, codes, outbox, ...tables } = await rowsOf(company.companyId);
    for (const [table, rows] of Object.entries(tables)) {
      expect(JSON.parse(files[`records/${table}.json`]!), table).toHaveLength(rows.length);
    }
    expect(new Set(files['records/staffLoans.json']?.match(/"serial":\d+/g)).size).toBe(LOANS);
    expect(JSON.parse(files['records/punches.json']!)).toMatchObject([company.punch]);
    expect(files['records/employees.json']).toContain('عاصمہ بی بی');
    for (const table of [
      'payrollRules',
      'payPeriods',
      'payLines',
      'payslips',
      'devices',
      'badges',
    ]) {
      expect(tables[table], table).not.toHaveLength(0);
    }
    expect(files['records/payslips.json']).toContain('Eid bonus');
  });

  it('holds the photos decrypted, unless they are not wanted', async () => {
    const company = await busyCompany();
    const mediaIn = (files: object) => Object.keys(files).filter(name => name.startsWith('media/'));
    const files = await exportOf(company);
    expect(mediaIn(files)).toHaveLength(4);
    expect(files[`media/punch/${company.punch.id}-face-1.jpeg`]).toBe(company.photo.toString());
    expect(mediaIn(await exportOf(company, { media: false }))).toEqual([]);
  });

  it("holds no secret and nothing of another company's, and is logged", async () => {
    const [company, other] = [await busyCompany(), await busyCompany()];
    const everything = Object.values(await exportOf(company)).join();
    const { users, sessions, codes, enrollments, devices, badges } = await rowsOf(
      company.companyId,
    );
    const withheld = [
      users!.find(user => user.id === company.owner.id)!.passwordHash,
      devices![0]!.pinHash,
      badges![0]!.tokenHash,
      badges![0]!.sealedToken,
      company.qrToken,
      sessions![0]!.id,
      codes![0]!.id,
      enrollments![0]!.sealedTemplate,
      other.companyId,
      other.worker.cnic,
    ];
    for (const secret of withheld) {
      expect(secret).toBeTypeOf('string');
      expect(everything).not.toContain(secret);
    }
    const log = await company.admin.call(listAuditEntries, {
      query: { action: 'company_exported' },
    });
    expect(log.items).toHaveLength(1);
  });

  it('breaks off, rather than look whole, when a photo cannot be read', async () => {
    const { admin } = await busyCompany();
    vi.spyOn(server.services.media, 'get').mockRejectedValue(new Error('The store is down'));
    await expect(admin.call(exportCompany)).rejects.toThrow();
    expect((await admin.send(getMe)).status).toBe(200);
  });
});

describe('deleting the company', () => {
  const erase = ({ admin }: SampleCompany, password = TEST_PASSWORD) =>
    admin.send(deleteCompany, { body: { password } });

  it('needs the password', async () => {
    const company = await busyCompany();
    const before = await rowsOf(company.companyId);
    expect(await erase(company, 'a wrong guess')).toMatchObject({
      status: 422,
      body: { errors: { password: 'That is not your password.' } },
    });
    expect(await rowsOf(company.companyId)).toEqual(before);
    expect(filesOf(company.companyId)).toHaveLength(4);
  });

  it("leaves no row or file of its own, and all of another company's", async () => {
    const [company, other] = [await busyCompany(), await busyCompany()];
    const theirs = await rowsOf(other.companyId);
    expect((await erase(company)).status).toBe(204);

    expect(Object.values(await rowsOf(company.companyId)).flat()).toEqual([]);
    expect(filesOf(company.companyId)).toEqual([]);
    expect((await company.worker.api.send(getMe)).status).toBe(401);
    expect((await company.kiosk.api.send(getMe)).status).toBe(401);
    expect((await trySignIn(server.api, company.owner.email)).status).toBe(401);
    expect(await rowsOf(other.companyId)).toEqual(theirs);
    expect(filesOf(other.companyId)).toHaveLength(4);
  });

  it('can be asked again after the media store failed', async () => {
    const company = await busyCompany();
    vi.spyOn(server.services.media, 'remove').mockRejectedValueOnce(new Error('The store is down'));
    expect((await erase(company)).status).toBe(500);
    expect((await erase(company)).status).toBe(204);
    expect(filesOf(company.companyId)).toEqual([]);
  });
});
