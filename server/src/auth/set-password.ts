import type { changePassword, SignedIn } from '@paband/core/api/auth';
import { recordAudit } from '../audit/record';
import { lockEmployee } from '../company/locks';
import type { CompanyDb } from '../database/company-db';
import { invalidField, refusedField, type Problem } from '../http/problem';
import type { Arrival, Call, Visit } from '../http/route';
import { startTrackingIfAble } from '../people/tracking';
import { limitFailures } from './attempts';
import { findCode, spendCode } from './codes';
import { hashPassword, passwordFits } from './passwords';
import { admitUser } from './sessions';
import { userWithId } from './users';

function codeRefusal(): Problem {
  return refusedField('code', 'code_invalid');
}

/** Every other way into the account ends with the old password. */
async function endOtherAccess(tx: CompanyDb, userId: string, keptSessionId = ''): Promise<void> {
  await tx.deleteFrom('codes').where('userId', '=', userId).execute();
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '<>', keptSessionId)
    .execute();
}

/** People cannot tell an invite code from a reset code, so either works in both places. */
export async function setPasswordByCode(
  call: Arrival & { body: { code: string; password: string } },
): Promise<SignedIn> {
  const { services, body, now } = call;
  const code = await findCode(call, ['invite', 'reset'], body.code);
  if (!code) throw codeRefusal();
  const passwordHash = await hashPassword(body.password);

  return services.database.forCompany(code.companyId).transaction(async tx => {
    const user = await userWithId(tx, code.userId);
    if (!user || user.disabledAt !== null) throw codeRefusal();
    const { id, name, employeeId } = user;
    if (employeeId) await lockEmployee(tx, employeeId);
    await tx.update('users').set({ passwordHash }).where('id', '=', id).execute();
    if (!(await spendCode(tx, code))) throw codeRefusal();
    await endOtherAccess(tx, id);

    if (employeeId) await startTrackingIfAble(tx, employeeId, now);
    if (user.passwordHash !== null) {
      const acting = { caller: { userId: id, name }, now };
      await recordAudit(tx, acting, {
        action: 'password_reset',
        subject: { id: employeeId, name },
      });
    }
    return admitUser(tx, call, { ...user, passwordHash });
  });
}

/** Refuses at `field` unless it holds the caller's own password. */
export async function assertOwnPassword(
  visit: Visit,
  field: string,
  password: string,
): Promise<void> {
  const { userId } = visit.caller;
  const fits = await limitFailures(visit, { kind: 'password', account: userId }, async () => {
    const user = await userWithId(visit.db, userId);
    return user?.passwordHash ? passwordFits(user.passwordHash, password) : false;
  });
  if (!fits) throw invalidField(field, 'wrong_password');
}

export async function replacePassword(call: Call<typeof changePassword>): Promise<void> {
  const { userId, sessionId } = call.caller;
  await assertOwnPassword(call, 'currentPassword', call.body.currentPassword);
  const passwordHash = await hashPassword(call.body.newPassword);
  await call.db.transaction(async tx => {
    await tx.update('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endOtherAccess(tx, userId, sessionId);
  });
}
