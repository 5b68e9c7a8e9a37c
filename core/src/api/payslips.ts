import { object, type InferType } from 'yup';
import { month, uuid } from '../input/fields';
import { PAYSLIP_LINE_KINDS } from '../payroll/model';
import { endpoint, PEOPLE } from './endpoint';
import { byId, choice, int, listOf, num, pageOf, paging, str } from './shapes';

const payslipLineShape = object({
  kind: choice(PAYSLIP_LINE_KINDS),
  label: str.nullable(),
  amountPaisa: int,
  terms: listOf(
    object({ quantity: int, unit: choice(['day', 'minute']), ratePaisa: num, multiplier: num }),
  ),
});

export const payslipShape = object({
  id: str,
  periodId: str,
  month: str,
  start: str,
  end: str,
  employeeId: str,
  employeeCode: str,
  employeeName: str,
  monthlySalaryPaisa: int,
  basePaisa: int,
  lateDeductPaisa: int,
  absenceDeductPaisa: int,
  otPaisa: int,
  oneOffPaisa: int,
  netPaisa: int,
  workedMin: int,
  lateMin: int,
  lateDays: int,
  absentDays: int,
  unpaidLeaveDays: int,
  otMin: int,
  rateDays: int,
  lines: listOf(payslipLineShape),
});
export type Payslip = InferType<typeof payslipShape>;

export const listPayslips = endpoint({
  method: 'GET',
  path: '/payslips',
  summary:
    "Finalized payslips, newest first, or one month's by name. Only an admin sees other people's",
  allow: PEOPLE,
  query: object({ ...paging, month, employeeId: uuid }),
  response: pageOf(payslipShape),
});

export const getPayslip = endpoint({
  method: 'GET',
  path: '/payslips/:id',
  summary: 'A finalized payslip, with the working of each line',
  allow: PEOPLE,
  params: byId,
  response: payslipShape,
});

export const printPayslip = endpoint({
  method: 'GET',
  path: '/payslips/:id/pdf',
  summary: 'A finalized payslip as a PDF, in English and Urdu',
  allow: PEOPLE,
  params: byId,
  download: ['application/pdf'],
});
