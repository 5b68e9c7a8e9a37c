import { addPayLine, listPayLines, removePayLine } from '@paband/core/api/pay-lines';
import {
  exportAttendanceSheet,
  exportSalarySheet,
  finalizePayroll,
  getPayrollRules,
  listPayPeriods,
  previewPayroll,
  printPayroll,
  savePayrollRules,
} from '@paband/core/api/payroll';
import { getPayslip, listPayslips, printPayslip } from '@paband/core/api/payslips';
import { companyFacts } from '../company/facts';
import { slicePage } from '../database/paging';
import { route, type Route } from '../http/route';
import { finalize } from './finalize';
import { pageOfPayslips, payslipInReach } from './issued-payslips';
import { addLine, pageOfPayLines, removeLine } from './pay-lines';
import { allPeriods } from './periods';
import { preview } from './preview';
import { printAll, printOne } from './print';
import { saveRules } from './rules';
import { exportSheet } from './sheets';

export const payrollRoutes: Route[] = [
  route(getPayrollRules, async ({ db }) => {
    const { rule } = await companyFacts(db);
    return { companyId: db.companyId, ...rule };
  }),
  route(savePayrollRules, async call => {
    await saveRules(call, call.body);
    return { companyId: call.db.companyId, ...call.body };
  }),

  route(listPayLines, pageOfPayLines),
  route(addPayLine, addLine),
  route(removePayLine, call => removeLine(call, call.params.id)),

  route(listPayPeriods, async call => slicePage(await allPeriods(call), call.query)),
  route(previewPayroll, call => preview(call, call.body.month)),
  route(finalizePayroll, async call => ({ period: await finalize(call) })),
  route(printPayroll, call => printAll(call, call.params.month)),
  route(exportSalarySheet, call => exportSheet(call, 'salaries')),
  route(exportAttendanceSheet, call => exportSheet(call, 'attendance')),

  route(listPayslips, pageOfPayslips),
  route(getPayslip, call => payslipInReach(call, call.params.id)),
  route(printPayslip, call => printOne(call, call.params.id)),
];
