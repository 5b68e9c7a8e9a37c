import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createPeopleTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'locations', {
    columns: {
      id: 'text',
      name: 'text',
      address: 'text',
      lat: 'real',
      lng: 'real',
      radiusM: 'int',
      archived: 'bit',
    },
  });
  await createCompanyTable(schema, 'employees', {
    columns: {
      id: 'text',
      code: 'text',
      codeKey: 'text',
      name: 'text',
      nameKey: 'text',
      cnic: 'text',
      phone: 'text',
      locationId: 'text',
      managerId: 'text?',
      assignments: 'text',
      salaries: 'text',
      fieldWorker: 'bit',
      verify: 'text',
      joinedOn: 'text?',
      leftOn: 'text?',
      trackedFrom: 'text?',
      createdAt: 'big',
      deactivatedAt: 'big?',
      lastHeardAt: 'big?',
      version: 'big',
      companyRevision: 'text',
    },
    references: { locationId: 'locations' },
    indexes: [['nameKey', 'id'], ['managerId']],
    unique: [['codeKey']],
  });
}
