import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createTimesheetTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'corrections', {
    columns: {
      id: 'text',
      employeeId: 'text',
      date: 'text',
      requestedType: 'text',
      requestedAt: 'big',
      until: 'big?',
      reason: 'text',
      replacesPunchId: 'text?',
      status: 'text',
      reviewerId: 'text?',
      reviewNote: 'text?',
      reviewedAt: 'big?',
      createdAt: 'big',
    },
    references: { employeeId: 'employees' },
    indexes: [
      ['employeeId', 'date'],
      ['status', 'createdAt'],
    ],
  });
  await createCompanyTable(schema, 'dayConfirmations', {
    columns: { date: 'text', employeeId: 'text', figures: 'text' },
    key: ['date', 'employeeId'],
    references: { employeeId: 'employees' },
  });
}
