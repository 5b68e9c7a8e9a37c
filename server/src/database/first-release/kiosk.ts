import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createKioskTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'devices', {
    columns: {
      id: 'text',
      name: 'text',
      locationId: 'text',
      pinHash: 'text',
      pairedAt: 'big',
      lastSeenAt: 'big',
      unpairedAt: 'big?',
    },
    references: { locationId: 'locations' },
  });
  await createCompanyTable(schema, 'badges', {
    columns: {
      tokenHash: 'text',
      sealedToken: 'text',
      employeeId: 'text',
      issuedAt: 'big',
      replacedAt: 'big?',
    },
    key: ['tokenHash'],
    references: { employeeId: 'employees' },
    indexes: [['employeeId']],
  });
}
