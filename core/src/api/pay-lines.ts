import { object, type InferType } from 'yup';
import { month, says, text, uuid, whole } from '../input/fields';
import { PAISA_PER_RUPEE } from '../payroll/money';
import { ADMINS, endpoint } from './endpoint';
import { byId, int, pageOf, paging, str } from './shapes';

const MOST_PAISA = 10_000_000_000;

/** Whole rupees, negative for a deduction. */
export const payLineAmount = whole(-MOST_PAISA, MOST_PAISA, 'amount_range')
  .required()
  .test('rupees', says('amount_range'), paisa => paisa !== 0 && !(paisa % PAISA_PER_RUPEE));

export const payLineInput = object({
  /** Sent again after a lost reply, it adds nothing twice. */
  id: uuid,
  month: month.required(),
  employeeId: uuid.required(),
  label: text(60).required(),
  amountPaisa: payLineAmount,
});

const payLineShape = object({
  id: str,
  month: str,
  employeeId: str,
  employeeName: str,
  label: str,
  amountPaisa: int,
});
export type PayLine = InferType<typeof payLineShape>;

export const listPayLines = endpoint({
  method: 'GET',
  path: '/payroll/lines',
  summary: "A period's one-off lines, oldest first",
  allow: ADMINS,
  query: object({ ...paging, month: month.required() }),
  response: pageOf(payLineShape),
});

export const addPayLine = endpoint({
  method: 'POST',
  path: '/payroll/lines',
  summary: 'Add a bonus or arrears to a payslip, or with a negative amount deduct an advance',
  allow: ADMINS,
  body: payLineInput,
  response: payLineShape,
  creates: true,
});

export const removePayLine = endpoint({
  method: 'DELETE',
  path: '/payroll/lines/:id',
  summary: 'Remove a one-off line from a period that is not finalized',
  allow: ADMINS,
  params: byId,
});
