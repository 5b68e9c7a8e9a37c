import type { SchemaModule } from 'kysely';

export async function createInstallationTable(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('installation')
    .addColumn('id', 'integer', column => column.notNull().primaryKey())
    .addColumn('fingerprint', 'text', column => column.notNull())
    .execute();
}
