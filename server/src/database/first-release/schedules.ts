import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createScheduleTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'schedules', {
    columns: { id: 'text', name: 'text', versions: 'text', archived: 'bit' },
  });
  await createCompanyTable(schema, 'holidays', {
    columns: { id: 'text', date: 'text', name: 'text' },
    unique: [['date']],
  });
  await createCompanyTable(schema, 'leaves', {
    columns: {
      id: 'text',
      employeeId: 'text',
      from: 'text',
      to: 'text',
      paid: 'bit',
      reason: 'text?',
      status: 'text',
      reviewerId: 'text?',
      reviewNote: 'text?',
      createdAt: 'big',
    },
    references: { employeeId: 'employees' },
    indexes: [
      ['employeeId', 'to', 'id'],
      ['status', 'to', 'id'],
      ['to', 'id'],
    ],
  });
}
