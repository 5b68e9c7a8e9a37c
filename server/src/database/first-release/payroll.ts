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
    },
    unique: [['month']],
  });
}
