import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createVerificationTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'enrollments', {
    columns: {
      id: 'text',
      employeeId: 'text',
      kind: 'text',
      status: 'text',
      sealedTemplate: 'text',
      modelId: 'text',
      enrolledAt: 'big',
      consentTakenBy: 'text',
      possibleDoubles: 'text',
    },
    references: { employeeId: 'employees' },
    unique: [['employeeId', 'kind']],
  });
  await createCompanyTable(schema, 'samples', {
    columns: {
      ref: 'text',
      employeeId: 'text',
      kind: 'text',
      mediaType: 'text',
      purpose: 'text',
      ownerId: 'text',
      position: 'int',
      createdAt: 'big',
    },
    key: ['ref'],
    indexes: [['ownerId'], ['purpose', 'createdAt']],
  });
  await createCompanyTable(schema, 'sampleHashes', {
    columns: { hash: 'text', ownerId: 'text' },
    key: ['hash'],
  });
  await createCompanyTable(schema, 'mismatches', {
    columns: { employeeId: 'text', count: 'int', lastAt: 'big' },
    key: ['employeeId'],
    references: { employeeId: 'employees' },
  });
}
