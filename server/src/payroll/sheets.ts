import type { exportSalarySheet } from '@paband/core/api/payroll';
import type { Payslip } from '@paband/core/api/payslips';
import { formatRupees } from '@paband/core/payroll/money';
import type { Period } from '@paband/core/payroll/periods';
import { datesIn } from '@paband/core/time/dates';
import { fromJson } from '../database/columns';
import type { Call, Download } from '../http/route';
import { offThread } from '../spreadsheets/off-thread';
import { spreadsheetDownload, type SheetColumn } from '../spreadsheets/write';
import { calculatePayslips, paidDay, planCalculation } from './calculate';
import { issuedIn } from './issued-payslips';
import { findFinalized } from './periods';
import type { PaidDay } from './tables';

type Exporting = Call<typeof exportSalarySheet>;

interface Row {
  payslip: Payslip;
  days: PaidDay[];
}

type Column = SheetColumn<Row>;
type Figure = { [K in keyof Payslip]: Payslip[K] extends number ? K : never }[keyof Payslip];
type Status = PaidDay[0];

const STATUS_WORDS: Record<Exclude<Status, 'present'>, string | null> = {
  incomplete: 'Incomplete',
  absent: 'Absent',
  off: 'Off',
  holiday: 'Holiday',
  leave: 'Paid leave',
  unpaid_leave: 'Unpaid leave',
  untracked: 'Not tracked',
  not_employed: null,
  upcoming: null,
};

function figure(title: string, field: Figure): Column {
  const kind = field.endsWith('Paisa') ? 'money' : 'number';
  return { title, kind, value: row => row.payslip[field] };
}

function daysThatAre(title: string, wanted: Status): Column {
  return {
    title,
    kind: 'number',
    value: row => row.days.filter(([status]) => status === wanted).length,
  };
}

function describeOneOffs({ payslip }: Row): string | null {
  const oneOffs = payslip.lines.filter(line => line.kind === 'one_off');
  return oneOffs.map(line => `${line.label}: ${formatRupees(line.amountPaisa)}`).join('; ') || null;
}

/** The hours worked, as 8:05, or why there are none. */
function describeDay([status, workedMin]: PaidDay): string | null {
  if (status !== 'present') return STATUS_WORDS[status];
  return `${Math.floor(workedMin / 60)}:${String(workedMin % 60).padStart(2, '0')}`;
}

const PERSON_COLUMNS: Column[] = [
  { title: 'Code', kind: 'text', value: row => row.payslip.employeeCode },
  { title: 'Name', kind: 'text', width: 30, value: row => row.payslip.employeeName },
];

const TIME_COLUMNS: Column[] = [
  figure('Unpaid leave days', 'unpaidLeaveDays'),
  figure('Absent days', 'absentDays'),
  figure('Late days', 'lateDays'),
  figure('Late minutes', 'lateMin'),
  figure('Worked minutes', 'workedMin'),
  figure('Overtime minutes', 'otMin'),
];

const SHEET_COLUMNS = {
  salaries: (): Column[] => [
    ...PERSON_COLUMNS,
    figure('Monthly salary', 'monthlySalaryPaisa'),
    figure('Base pay', 'basePaisa'),
    figure('Absence deduction', 'absenceDeductPaisa'),
    figure('Late deduction', 'lateDeductPaisa'),
    figure('Overtime pay', 'otPaisa'),
    figure('One-off total', 'oneOffPaisa'),
    figure('Net pay', 'netPaisa'),
    ...TIME_COLUMNS,
    { title: 'One-off lines', kind: 'text', width: 40, value: describeOneOffs },
  ],
  attendance: (period: Period): Column[] => [
    ...PERSON_COLUMNS,
    ...datesIn(period).map((date, i): Column => ({
      title: date,
      kind: 'text',
      width: 12,
      value: row => describeDay(row.days[i]!),
    })),
    daysThatAre('Present days', 'present'),
    daysThatAre('Incomplete days', 'incomplete'),
    daysThatAre('Paid leave days', 'leave'),
    ...TIME_COLUMNS,
  ],
};

/** A finalized period's sheet holds what was paid. Any other is named as a draft. */
export async function exportSheet(
  call: Exporting,
  sheet: keyof typeof SHEET_COLUMNS,
): Promise<Download> {
  const { month } = call.params;
  const rows: Row[] = [];
  const download = (period: Period, name: string): Promise<Download> =>
    spreadsheetDownload(
      call.query.format,
      { name, columns: SHEET_COLUMNS[sheet](period), rows },
      offThread(call.services.assetsDir),
    );

  const finalized = await findFinalized(call.db, month);
  if (finalized) {
    for await (const { payslip, days } of issuedIn(call.db, finalized)) {
      rows.push({ payslip, days: fromJson(days) });
    }
    return download(finalized, `${sheet}-${month}`);
  }

  const calculation = await planCalculation(call, month);
  for await (const page of calculatePayslips(calculation)) {
    rows.push(...page.map(({ payslip, days }) => ({ payslip, days: days.map(paidDay) })));
  }
  return download(calculation.period, `${sheet}-${month}-draft`);
}
