import type { SchemaModule } from 'kysely';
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

  await createCompanyTable(schema, 'sessions', {
    columns: {
      id: 'text',
      userId: 'text?',
      deviceId: 'text?',
      refreshHash: 'text',
      expiresAt: 'big',
    },
    references: { userId: 'users', deviceId: 'devices' },
    indexes: [['userId']],
  });
}
