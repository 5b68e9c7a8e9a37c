import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createPayrollTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'payrollRules', {
    columns: {
      basisDays: 'text',
      latePolicy: 'text',
      absenceDeduct: 'bit',
      otMultiplier: 'real',
      cutoffDay: 'int',
    },
    key: [],
  });
  await createCompanyTable(schema, 'payPeriods', {
    columns: {
      id: 'text',
      month: 'text',
      start: 'text',
      end: 'text',
      finalizedAt: 'big?',
      runId: 'text?',
      companyName: 'text?',
      rule: 'text?',
    },
    key: ['month'],
  });
  await createCompanyTable(schema, 'payLines', {
    columns: {
      id: 'text',
      month: 'text',
      employeeId: 'text',
      label: 'text',
      amountPaisa: 'big',
      createdAt: 'big',
    },
    references: { employeeId: 'employees' },
    indexes: [['month', 'createdAt', 'id'], ['employeeId']],
  });
  await createCompanyTable(schema, 'payslips', {
    columns: {
      id: 'text',
      runId: 'text',
      month: 'text',
      employeeId: 'text',
      nameKey: 'text',
      content: 'text',
      days: 'text',
    },
    key: ['id', 'runId'],
    references: { employeeId: 'employees' },
    indexes: [
      ['month', 'runId', 'nameKey', 'employeeId'],
      ['employeeId', 'month'],
    ],
  });
}
