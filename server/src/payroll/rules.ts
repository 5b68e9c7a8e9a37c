import type { PayrollRule } from '@paband/core/payroll/model';
import { isEqual } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { readCompanyFacts } from '../company/facts';
import { lockCompany } from '../company/locks';
import { bit } from '../database/columns';
import type { Visit } from '../http/route';

export function saveRules(visit: Visit, rule: PayrollRule): Promise<void> {
  return visit.db.transaction(async tx => {
    await lockCompany(tx);
    const { company, rule: before } = await readCompanyFacts(tx);
    const row = { ...rule, absenceDeduct: bit(rule.absenceDeduct) };
    await tx
      .insert('payrollRules', row)
      .onConflict(conflict => conflict.column('companyId').doUpdateSet(row))
      .execute();
    if (isEqual(before, rule)) return;
    await recordAudit(tx, visit, {
      action: 'payroll_rules_changed',
      subject: { id: company.companyId, name: company.name },
      before: { ...before },
      after: { ...rule },
    });
  });
}
