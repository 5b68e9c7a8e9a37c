import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createCompanyTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'companies', {
    columns: {
      name: 'text',
      createdAt: 'big',
      mapEnabled: 'bit',
      browserPunches: 'bit',
      retentionDays: 'int',
      revision: 'text',
    },
    key: [],
  });
  await createCompanyTable(schema, 'auditEntries', {
    columns: {
      id: 'text',
      at: 'big',
      actorId: 'text?',
      actorName: 'text',
      action: 'text',
      subjectId: 'text?',
      subjectName: 'text',
      changes: 'text',
    },
    indexes: [['at', 'id']],
  });
}
