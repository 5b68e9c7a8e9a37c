import {
  acceptInvite,
  changePassword,
  confirmReset,
  getMe,
  refreshSession,
  requestReset,
  signIn,
  signOut,
  signUp,
} from '@paband/core/api/auth';
import { found } from '../http/problem';
import { route, type Route } from '../http/route';
import { presentUser } from './present-account';
import { sendResetCodes } from './resets';
import { renewSession } from './sessions';
import { replacePassword, setPasswordByCode } from './set-password';
import { signInWithPassword } from './sign-in';
import { registerCompany } from './sign-up';
import { userWithId } from './users';

export const authRoutes: Route[] = [
  route(signUp, registerCompany),
  route(signIn, signInWithPassword),
  route(acceptInvite, setPasswordByCode),
  route(requestReset, sendResetCodes),
  route(confirmReset, setPasswordByCode),
  route(changePassword, replacePassword),
  route(refreshSession, call => renewSession(call, call.body.refreshToken)),
  route(signOut, async ({ db, caller }) => {
    await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  }),
  route(getMe, async ({ db, caller }) => presentUser(found(await userWithId(db, caller.userId)))),
];
