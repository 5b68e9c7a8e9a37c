import { acceptInvite } from '@paband/core/api/auth';
import { getImportTemplate, importEmployees } from '@paband/core/api/employee-import';
import { listEmployees } from '@paband/core/api/employees';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import writeXlsx, { type SheetData } from 'write-excel-file/node';
import {
  hire,
  sampleCompany,
  TEST_PASSWORD,
  type SampleCompany,
} from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';

const server = useTestServer();
let company: SampleCompany;
beforeEach(async () => void (company = await sampleCompany(server.api)));

const AYESHA = {
  code: '007',
  name: 'عائشہ خان',
  cnic: '3520212345671',
  phone: '03001234567',
  location: 'Shop',
  schedule: 'Day shift',
  salary: '150000',
  email: '',
  role: 'manager',
  'field worker': 'yes',
  verify: 'face_voice',
  'joined on': '2024-03-25',
};
const AS_STORED = {
  code: '007',
  name: 'عائشہ خان',
  cnic: '3520212345671',
  phone: '03001234567',
  monthlySalaryPaisa: 15_000_000,
  email: null,
  role: 'manager',
  fieldWorker: true,
  verify: 'face_voice',
  joinedOn: '2024-03-25',
};
const BILAL = { code: 'B2', name: 'Bilal', cnic: '3520276543219' };
const HEADER = Object.keys(AYESHA);

const cells = (changes = {}) => Object.values({ ...AYESHA, ...changes });
const csv = (rows: string[][], delimiter = ';') =>
  rows.map(row => row.join(delimiter)).join('\r\n');
const listOf = (...people: object[]) => csv([HEADER, ...people.map(cells)]);
const xlsx = (...tabs: SheetData[]) =>
  writeXlsx(tabs.map(data => ({ data, dateFormat: 'dd/mm/yyyy' }))).toBuffer();

const FIRST_TAB = 'xl/worksheets/sheet1.xml';

function rewritten(workbook: Uint8Array, part: string | RegExp, replacement: string) {
  const parts = unzipSync(workbook);
  const sheet = strFromU8(parts[FIRST_TAB]!).replace(part, replacement);
  return zipSync({ ...parts, [FIRST_TAB]: strToU8(sheet) }, { level: 1 });
}

const upload = (file: string | Uint8Array, dryRun?: boolean) =>
  company.admin.call(importEmployees, { form: [['file', Buffer.from(file)]], query: { dryRun } });
const refusalOf = async (file: string | Uint8Array) =>
  (await company.admin.send(importEmployees, { form: [['file', Buffer.from(file)]] })).body;
const staff = async () => (await company.admin.call(listEmployees)).items;

describe('a list as people save it', () => {
  it.each<[string, string | Buffer]>([
    ['mixed line ends', `${csv([HEADER])}\n${csv([cells()])}\r\n`],
    [
      'number formats',
      listOf({ cnic: '3,520,212,345,671', phone: '3001234567.00', salary: '150.000,00' }),
    ],
    ['exponents that lost no digit', listOf({ cnic: '3.520212345671E+12', salary: '1,50000E+05' })],
    ['commas', csv([HEADER, cells()], ',')],
    ['Unicode text with tabs', Buffer.from(`\ufeff${csv([HEADER, cells()], '\t')}`, 'utf16le')],
    ['a byte-order mark and a sep line', `\ufeffsep=;\r\n${listOf({})}`],
    [
      'a title, empty rows and a total',
      csv([
        ['Staff, Lahore'],
        [],
        HEADER,
        ['', ''],
        cells(),
        HEADER,
        ['Total', '', '', '', '', '', '150000'],
        [],
      ]),
    ],
    [
      'headers in another case and order',
      csv([HEADER.map(title => ` ${title.toUpperCase()}`).reverse(), cells().reverse()]),
    ],
    [
      'other names for the columns',
      listOf({})
        .replace('phone', 'Mobile No.')
        .replace('salary', 'Salary (Rs)')
        .replace('joined on', 'Date_of_Joining'),
    ],
    [
      'values as typed',
      listOf({
        phone: '3001234567',
        cnic: '="35202-1234567-1"',
        salary: 'Rs 1,50,000',
        location: ' SHOP',
        email: 'N/A',
        role: 'Manager',
        'field worker': 'TRUE',
        verify: 'Face + Voice',
        'joined on': '25-Mar-24',
      }),
    ],
    [
      'Urdu digits and words',
      listOf({
        phone: '۰۳۰۰۱۲۳۴۵۶۷',
        salary: '۱۵۰۰۰۰',
        'field worker': 'ہاں',
        'joined on': '۲۵/۰۳/۲۰۲۴',
      }),
    ],
  ])('is read with %s', async (_form, file) => {
    expect((await upload(file)).errors).toEqual([]);
    expect(await staff()).toMatchObject([AS_STORED]);
  });

  it('is read from the tab of a workbook that holds it, with typed cells', async () => {
    const typed = {
      cnic: 3520212345671,
      phone: 3001234567,
      salary: 150000,
      'field worker': true,
      'joined on': new Date('2024-03-25'),
    };
    const { items } = await upload(await xlsx([['Notes']], [['Staff'], [], HEADER, cells(typed)]));
    expect(items).toMatchObject([{ ...AS_STORED, row: 4 }]);
  });

  it('is read from the filled-in template', async () => {
    const template = await company.admin.call(getImportTemplate, { query: { format: 'csv' } });
    expect((await upload(template.toString() + cells().join())).items).toMatchObject([AS_STORED]);
  });

  it('starts from a workbook that keeps a typed CNIC as text', async () => {
    const template = await company.admin.call(getImportTemplate, { query: { format: 'xlsx' } });
    const parts = unzipSync(template);
    expect(strFromU8(parts[FIRST_TAB]!)).toMatch(/<c r="C900" s="[1-9]"/);
    expect(strFromU8(parts['xl/styles.xml']!)).toContain('formatCode="@"');
    expect(await refusalOf(template)).toMatchObject({ code: 'sheet_no_rows' });
  });

  it('has its doubtful dates settled by the others in the column', async () => {
    const { items } = await upload(
      listOf({ 'joined on': '03/04/2024' }, { ...BILAL, 'joined on': '25/03/2024' }),
    );
    expect(items.map(item => item.joinedOn)).toEqual(['2024-04-03', '2024-03-25']);
  });
});

describe('importing', () => {
  it('stores nothing in a dry run, and names the columns it will not use', async () => {
    const report = await upload(
      csv([
        [...HEADER, 'Father name'],
        [...cells(), 'Akram'],
      ]),
      true,
    );
    expect(report).toMatchObject({
      items: [{ ...AS_STORED, id: null }],
      ignoredColumns: ['Father name'],
    });
    expect(await staff()).toEqual([]);
  });

  it('gives each person an invite that works, and links the owner', async () => {
    const {
      items: [ayesha, owner],
    } = await upload(listOf({}, { ...BILAL, email: company.owner.email }));
    const { user } = await server.api.call(acceptInvite, {
      body: { code: ayesha?.inviteCode, password: TEST_PASSWORD },
    });
    expect(user).toMatchObject({ employeeId: ayesha?.id, role: 'manager' });
    expect(owner).toMatchObject({ role: 'admin', inviteCode: null });
  });

  it('adds nobody twice, at once or after Excel dropped the zeros of a code', async () => {
    await Promise.all([upload(listOf({})), upload(listOf({}))]);
    expect(await upload(listOf({ code: '7' }, BILAL))).toMatchObject({
      items: [BILAL],
      skipped: [{ row: 2, code: '007' }],
    });
    expect(await staff()).toHaveLength(2);
  });

  it.each([
    ['cnic', '3.52021E+12', 'Excel turned this'],
    ['cnic', '3520210000000', 'Excel turned this'],
    ['cnic', '352021234567', '13 digits'],
    ['phone', '9.23001E+11', 'Excel turned this'],
    ['name', '???? ???', 'CSV UTF-8'],
    ['name', '#REF!', 'formula'],
    ['name', '', 'Fill this in'],
    ['code', 'b2', 'Row 2 has the same code'],
    ['location', 'Godown', 'Write one of: Shop'],
    ['salary', '45.000', '"45.000" is not a clear amount'],
    ['salary', '45,00', 'not a clear amount'],
    ['salary', '4.50E+04', 'Excel turned this'],
    ['salary', 'N/A', 'Fill this in'],
    ['salary', '-5', 'from Rs 0'],
    ['verify', 'yes', 'none, face, voice'],
    ['field worker', 'sometimes', 'yes or no'],
    ['joined on', '03/04/2024', 'Write 2024-04-03 or 2024-03-04'],
  ])('adds nobody when a %s is "%s", and says why', async (column, value, cause) => {
    const { items, errors } = await upload(listOf(BILAL, { [column]: value }));
    expect(errors).toMatchObject([{ row: 3, column, value }]);
    expect(errors[0]?.message).toContain(cause);
    expect([...items, ...(await staff())]).toEqual([]);
  });

  it("refuses another employee's code or e-mail", async () => {
    await hire(company, { code: '007', email: 'ali@example.com' });
    const { errors } = await upload(listOf({ email: 'Ali@example.com' }));
    expect(errors.map(error => error.code)).toEqual([
      'employee_code_taken',
      'employee_email_taken',
    ]);
  });

  it('refuses one person listed under two codes', async () => {
    const { errors } = await upload(listOf({}, { code: 'A2' }));
    expect(errors).toMatchObject([{ row: 3, column: 'cnic', code: 'cell_repeated' }]);
  });

  it("does not take a workbook's failed formula for an empty cell", async () => {
    const failed = '<c r="L2" t="e"><f>VLOOKUP(A2,X:Y,2)</f><v>#N/A</v></c>';
    const file = rewritten(await xlsx([HEADER, cells()]), /<c r="L2".*?<\/c>/, failed);
    expect((await upload(file)).errors).toMatchObject([
      { row: 2, column: 'joined on', value: '#N/A', code: 'cell_formula_failed' },
    ]);
  });

  it('does not take an unquoted 60,000 for 60', async () => {
    const file = csv(
      [HEADER, cells({ salary: '60,000' })].map(row => row.slice(0, 7)),
      ',',
    );
    expect((await upload(file)).errors).toMatchObject([{ row: 2, code: 'row_too_wide' }]);
  });

  it('names a missing or repeated column once', async () => {
    const { errors } = await upload(listOf({}, BILAL).replace('salary', 'mobile'));
    expect(errors).toMatchObject([
      { row: 1, column: 'phone', code: 'column_repeated' },
      { row: 1, column: 'salary', code: 'column_missing' },
    ]);
  });
});

describe('a file that cannot be a staff list', () => {
  const workbookEndingIn = async (xml: string) =>
    rewritten(await xlsx([HEADER, cells()]), '</sheetData>', `${xml}</sheetData>`);

  it.each<[string, string, () => string | Uint8Array | Promise<Uint8Array>]>([
    ['is empty', 'sheet_no_header', () => ''],
    ['has only a header', 'sheet_no_rows', () => listOf()],
    ['has an open quote', 'sheet_open_quote', () => listOf({ name: '"Ali' }, BILAL)],
    ['is an old workbook', 'sheet_old_or_locked', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['was cut short', 'sheet_unreadable', async () => (await xlsx([HEADER])).subarray(0, 900)],
    [
      'has a list on two tabs',
      'sheet_several_lists',
      () => xlsx([HEADER, cells()], [HEADER, cells(BILAL)]),
    ],
    ['is over 10 MB', 'too_large', () => Buffer.alloc(10 * 1024 * 1024 + 1, 'a')],
    [
      'has over 20,000 rows',
      'sheet_too_many_rows',
      () => listOf(...Array<object>(20_001).fill({})),
    ],
    ['has an endless row', 'sheet_too_large', () => listOf({}) + ';'.repeat(5e6)],
    ['unpacks to far more', 'sheet_too_large', () => workbookEndingIn(' '.repeat(4e7))],
    [
      'has a cell in the far corner',
      'sheet_too_large',
      () => workbookEndingIn('<row r="9000"><c r="XFD9000"><v>1</v></c></row>'),
    ],
  ])('is refused when it %s', async (_fault, code, make) => {
    expect(await refusalOf(await make())).toMatchObject({ code });
  });
});
