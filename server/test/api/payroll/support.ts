import { enterPunch } from '@paband/core/api/corrections';
import { addPayLine } from '@paband/core/api/pay-lines';
import { finalizePayroll, previewPayroll, savePayrollRules } from '@paband/core/api/payroll';
import { listPayslips } from '@paband/core/api/payslips';
import { DEFAULT_PAYROLL_RULE } from '@paband/core/payroll/model';
import type { SampleCompany } from '../../../../dev/sample-company';
import { pkTime } from '../../support/test-server';

type Office = Pick<SampleCompany, 'admin'>;

export const NOVEMBER = '2026-11';

export const preview = ({ admin }: Office, month = NOVEMBER) =>
  admin.call(previewPayroll, { body: { month } });

const finalizing = (fields: object = {}) => ({
  body: { month: NOVEMBER, acknowledgeWarnings: true, ...fields },
});

export const finalize = ({ admin }: Office, fields?: object) =>
  admin.call(finalizePayroll, finalizing(fields));

export const tryFinalize = ({ admin }: Office, fields?: object) =>
  admin.send(finalizePayroll, finalizing(fields));

export const issued = async ({ admin }: Office, month = NOVEMBER) =>
  (await admin.call(listPayslips, { query: { month } })).items;

export const setRules = ({ admin }: Office, rules: object) =>
  admin.call(savePayrollRules, { body: { ...DEFAULT_PAYROLL_RULE, ...rules } });

export const addLine = (
  { admin }: Office,
  { id }: { id: string },
  label: string,
  amountPaisa: number,
) => admin.call(addPayLine, { body: { month: NOVEMBER, employeeId: id, label, amountPaisa } });

/** Takes punches such as `in 2026-11-02T09:00`. */
export async function enter({ admin }: Office, { id }: { id: string }, ...punches: string[]) {
  for (const [type, time] of punches.map(text => text.split(' '))) {
    await admin.call(enterPunch, {
      body: { employeeId: id, type, at: pkTime(time!), reason: 'From the register' },
    });
  }
}
