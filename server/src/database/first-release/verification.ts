import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createVerificationTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'enrollments', {
    columns: {
      id: 'text',
      employeeId: 'text',
      kind: 'text',
      sealedTemplate: 'text',
      modelId: 'text',
      enrolledAt: 'big',
    },
    references: { employeeId: 'employees' },
    unique: [['employeeId', 'kind']],
  });
}
