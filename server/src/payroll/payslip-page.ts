import type { Payslip } from '@paband/core/api/payslips';
import type { PayslipLine, PayslipTerm } from '@paband/core/payroll/model';
import { formatRate, formatRupees } from '@paband/core/payroll/money';
import { workingOf } from '@paband/core/payroll/working';
import type { LocalDate } from '@paband/core/time/dates';
import { chunk } from 'es-toolkit';
import type { LineStyle, Typesetter } from '../pdf/typesetter';

// An A5 page, in points. Every payslip is in both languages, since the admin prints for everyone.
const LEFT = 30;
const WIDTH = 360;
const TABLE_TOP = 196;
const ROW_HEIGHT = 28;
const ROWS_PER_PAGE = 9;
const SIGNATURE_Y = 552;
const MUTED = '#555555';

const LINE_NAMES = {
  base: ['Base pay', 'بنیادی تنخواہ'],
  absence: ['Absence', 'غیر حاضری'],
  late: ['Late', 'تاخیر'],
  overtime: ['Overtime', 'اوور ٹائم'],
} as const;

/** A line takes one row for each term of its working. Only the first names it. */
interface Row {
  line?: PayslipLine;
  working?: string;
}

export interface PayslipPage {
  companyName: string;
  payslip: Payslip;
  rows: Row[];
  isLast: boolean;
}

const days = (count: number): string => `${count} ${count === 1 ? 'day' : 'days'}`;
const hours = (minutes: number): string => `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
/** "5 Nov 2026" */
const dateInWords = (date: LocalDate): string =>
  new Date(date).toUTCString().slice(5, 16).replace(/^0/, '');

function describeTerm({ quantity, unit, ratePaisa, multiplier }: PayslipTerm): string {
  const product = `${unit === 'day' ? days(quantity) : `${quantity} min`} × ${formatRate(ratePaisa)}`;
  return multiplier === 1 ? product : `${product} × ${multiplier}`;
}

/** One page, unless the payslip has unusually many lines. */
export function payslipPages(companyName: string, payslip: Payslip): PayslipPage[] {
  const rows = workingOf(payslip).lines.flatMap((line): Row[] => {
    const [working, ...more] = line.terms.map(describeTerm);
    return [{ line, working }, ...more.map(term => ({ working: `+ ${term}` }))];
  });
  return chunk(rows, ROWS_PER_PAGE).map((some, i, all) => ({
    companyName,
    payslip,
    rows: some,
    isLast: i === all.length - 1,
  }));
}

/** The stretch of the page between two distances from its left margin. */
function span(from: number, to: number, y: number, size: number): LineStyle {
  return { x: LEFT + from, width: to - from, y, size };
}

function drawRule({ doc }: Typesetter, y: number, from = 0): void {
  doc
    .moveTo(LEFT + from, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.5)
    .stroke('#BBBBBB');
}

function drawHeading(page: Typesetter, { companyName, payslip }: PayslipPage): void {
  const dates = `${dateInWords(payslip.start)} – ${dateInWords(payslip.end)}`;
  page.line(companyName, { ...span(0, 255, 50, 14), weight: 'bold' });
  page.line('Payslip  پے سلپ', { ...span(265, WIDTH, 50, 11), align: 'right' });
  drawRule(page, 64);
  page.line(payslip.employeeName, { ...span(0, WIDTH, 94, 14), weight: 'bold' });
  page.line(payslip.employeeCode, { ...span(0, 180, 114, 9.5), color: MUTED });
  page.line(dates, { ...span(190, WIDTH, 114, 9.5), align: 'right' });
}

function drawAttendance(page: Typesetter, payslip: Payslip): void {
  const late = payslip.lateDays > 0 ? `${days(payslip.lateDays)}, ${payslip.lateMin} min` : days(0);
  const cells = [
    ['Worked', 'کام کا وقت', hours(payslip.workedMin)],
    [...LINE_NAMES.overtime, hours(payslip.otMin)],
    [...LINE_NAMES.late, late],
    ['Absent', 'غیر حاضر', days(payslip.absentDays)],
    ['Unpaid leave', 'بلا تنخواہ چھٹی', days(payslip.unpaidLeaveDays)],
  ] as const;
  const width = WIDTH / cells.length;
  page.doc.roundedRect(LEFT, 128, WIDTH, 60, 6).fill('#F3F3F3');
  cells.forEach(([english, urdu, value], i) => {
    const cell = { x: LEFT + i * width + 3, width: width - 6, align: 'center' } as const;
    page.line(english, { ...cell, y: 142, size: 8, color: MUTED });
    page.line(urdu, { ...cell, y: 159, size: 8, color: MUTED });
    page.line(value, { ...cell, y: 178, size: 9.5, weight: 'bold' });
  });
}

function drawName(page: Typesetter, { kind, label }: PayslipLine, y: number): void {
  if (kind === 'one_off') return page.line(label ?? '', span(0, 280, y, 10));
  const [english, urdu] = LINE_NAMES[kind];
  page.line(english, span(0, 55, y, 10));
  page.line(urdu, { ...span(55, 115, y, 9), align: 'right' });
}

function drawRow(page: Typesetter, { line, working }: Row, top: number): void {
  const y = top + 18;
  if (line && top > TABLE_TOP) drawRule(page, top);
  if (line) drawName(page, line, y);
  if (working) page.line(working, { ...span(130, 280, y, 9), color: MUTED });
  if (line)
    page.line(formatRupees(line.amountPaisa), { ...span(285, WIDTH, y, 10), align: 'right' });
}

function notesOn(payslip: Payslip): string[] {
  const { dayRatePaisa, minuteRates, shortfallPaisa } = workingOf(payslip);
  const salary = formatRupees(payslip.monthlySalaryPaisa);
  const dayRate = formatRate(dayRatePaisa);
  const minutes = minuteRates.map(
    rate => `${dayRate} ÷ ${rate.dayMin} min = ${formatRate(rate.ratePaisa)}`,
  );
  return [
    `Day rate: monthly salary ${salary} ÷ ${days(payslip.rateDays)} = ${dayRate}`,
    minutes.length > 0 && `Minute rate: ${minutes.join('; ')}`,
    shortfallPaisa > 0
      ? `Deductions exceed pay by ${formatRupees(shortfallPaisa)}, which is not carried forward.`
      : 'Each line is rounded to the nearest rupee.',
  ].filter(note => note !== false);
}

function drawClosing(page: Typesetter, payslip: Payslip, top: number): void {
  const y = top + 23;
  page.doc.roundedRect(LEFT, top, WIDTH, 36, 6).lineWidth(1).stroke('black');
  page.line('Net pay', { ...span(10, 65, y, 12), weight: 'bold' });
  page.line('قابلِ ادا تنخواہ', { ...span(70, 180, y, 10), weight: 'bold' });
  page.line(formatRupees(payslip.netPaisa), {
    ...span(190, WIDTH - 10, y, 14),
    align: 'right',
    weight: 'bold',
  });
  notesOn(payslip).forEach((note, i) => {
    page.line(note, { ...span(0, WIDTH, top + 52 + i * 12, 8), color: MUTED });
  });
  drawRule(page, SIGNATURE_Y, 210);
  page.line('Received by  وصول کنندہ', {
    ...span(210, WIDTH, SIGNATURE_Y + 16, 8),
    align: 'center',
    color: MUTED,
  });
}

export function drawPayslipPage(page: Typesetter, content: PayslipPage): void {
  const { payslip, rows, isLast } = content;
  drawHeading(page, content);
  drawAttendance(page, payslip);
  rows.forEach((row, i) => drawRow(page, row, TABLE_TOP + i * ROW_HEIGHT));
  const bottom = TABLE_TOP + rows.length * ROW_HEIGHT + 6;
  if (isLast) drawClosing(page, payslip, bottom);
  else
    page.line('Continued  جاری ہے', {
      ...span(0, WIDTH, bottom + 18, 9),
      align: 'right',
      color: MUTED,
    });
}
