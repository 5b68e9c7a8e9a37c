import { randomUUID } from 'node:crypto';
import type { SignedIn, signUp } from '@paband/core/api/auth';
import { invalidField } from '../http/problem';
import type { Call } from '../http/route';
import { countAttempt } from './attempts';
import { hashPassword } from './passwords';
import { admitUser } from './sessions';

const FIRST_SETTINGS = { mapEnabled: 0, browserPunches: 1, retentionDays: 90 } as const;

export async function registerCompany(call: Call<typeof signUp>): Promise<SignedIn> {
  const { companyName, ownerName, email, password } = call.body;
  await countAttempt(call, { kind: 'signUp' });
  const passwordHash = await hashPassword(password);

  return call.services.database.forCompany(randomUUID()).transaction(async tx => {
    const company = { name: companyName, createdAt: call.now, revision: randomUUID() };
    await tx.insert('companies', { ...company, ...FIRST_SETTINGS }).execute();
    const owner = await tx
      .insert('users', { id: randomUUID(), role: 'admin', name: ownerName, email, passwordHash })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!owner) throw invalidField('email', 'already_signed_up');
    return admitUser(tx, call, owner);
  });
}
