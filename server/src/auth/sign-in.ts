import type { CompanyChoice, SignedIn, signIn } from '@paband/core/api/auth';
import { maxBy } from 'es-toolkit';
import { Problem } from '../http/problem';
import type { Call } from '../http/route';
import { limitFailures } from './attempts';
import { isShutOut } from './authenticate';
import { hashPassword, passwordFits } from './passwords';
import { admitUser } from './sessions';
import { accountsWith, parseLogin, type Account } from './users';

async function thoseOpenedBy(password: string, accounts: Account[]): Promise<Account[] | null> {
  // An unknown login takes as long to refuse as a wrong password.
  if (accounts.length === 0) await hashPassword(password);
  const opened: Account[] = [];
  for (const account of accounts) {
    if (await passwordFits(account.passwordHash, password)) opened.push(account);
  }
  return opened.length > 0 ? opened : null;
}

/** For a program that cannot ask its user. A job that they still hold beats one that ended. */
function inNewestCompany(accounts: Account[]): Account[] {
  const open = accounts.filter(account => account.disabledAt === null);
  const newest = maxBy(open.length > 0 ? open : accounts, account => account.createdAt);
  return accounts.filter(account => account.companyId === newest?.companyId);
}

function theOnlyOne(accounts: Account[]): Account {
  const [account, another] = accounts;
  if (!account) throw new Problem(401, 'account_closed');
  if (!another) return account;
  const companies = accounts.map(({ companyId, companyName, id, name }): CompanyChoice => {
    return { id: companyId, name: companyName, userId: id, userName: name };
  });
  throw new Problem(409, 'choose_company', { extra: { companies } });
}

export async function signInWithPassword(call: Call<typeof signIn>): Promise<SignedIn> {
  const { database } = call.services;
  const { email, password, canChoose, companyId, userId } = call.body;
  const login = parseLogin(email);
  const attempt = { kind: 'password', account: login.address } as const;
  const opened = await limitFailures(call, attempt, async () => {
    const accounts = await accountsWith(database, login);
    const meant = accounts
      .filter(account => !companyId || account.companyId === companyId)
      .filter(account => !userId || account.id === userId);
    return thoseOpenedBy(password, meant);
  });
  if (!opened) throw new Problem(401, 'wrong_credentials');

  const usable = opened.filter(({ disabledAt }) => !isShutOut(disabledAt, call.now));
  const account = theOnlyOne(canChoose ? usable : inNewestCompany(usable));
  return database.forCompany(account.companyId).transaction(async tx => {
    // Locks the row, so that a password changed meanwhile cannot leave this session behind.
    const user = await tx
      .update('users')
      .set({ passwordHash: account.passwordHash })
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Problem(401, 'wrong_credentials');
    return admitUser(tx, call, user);
  });
}
