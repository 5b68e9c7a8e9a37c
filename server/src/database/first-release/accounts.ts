import { sql, type SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createAccountTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'users', {
    columns: {
      id: 'text',
      role: 'text',
      employeeId: 'text?',
      name: 'text',
      email: 'text?',
      phone: 'text?',
      passwordHash: 'text?',
      disabledAt: 'big?',
    },
    references: { employeeId: 'employees' },
    unique: [['employeeId']],
  });
  // Sign-in looks a person up before their company is known.
  await schema.createIndex('users_email').on('users').column('email').execute();
  await schema.createIndex('users_phone').on('users').column('phone').execute();
  await schema
    .createIndex('users_owner_email')
    .on('users')
    .column('email')
    .unique()
    .where(sql.ref('employeeId'), 'is', null)
    .execute();

  await createCompanyTable(schema, 'sessions', {
    columns: {
      id: 'text',
      userId: 'text?',
      deviceId: 'text?',
      generation: 'int',
      expiresAt: 'big',
    },
    references: { userId: 'users', deviceId: 'devices' },
    indexes: [['userId']],
  });

  await createCompanyTable(schema, 'codes', {
    columns: { id: 'text', purpose: 'text', userId: 'text?', payload: 'text', expiresAt: 'big' },
    references: { userId: 'users' },
    indexes: [['userId']],
  });
  await schema.createIndex('codes_id').on('codes').column('id').unique().execute();

  await createCompanyTable(schema, 'outbox', {
    columns: { codeId: 'text', channel: 'text', sealedCode: 'text', tries: 'int', dueAt: 'big' },
    key: ['codeId', 'channel'],
    references: { codeId: 'codes' },
  });
  await schema.createIndex('outbox_due').on('outbox').columns(['channel', 'dueAt']).execute();

  await schema
    .createTable('attemptCounts')
    .addColumn('id', 'text', column => column.notNull().primaryKey())
    .addColumn('count', 'integer', column => column.notNull())
    .addColumn('resetsAt', 'bigint', column => column.notNull())
    .execute();
}
