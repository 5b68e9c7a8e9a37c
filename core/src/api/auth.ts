import { object, type InferType } from 'yup';
import { accessCode, email, flag, newPassword, password, says, text, uuid } from '../input/fields';
import { parseMobile } from '../input/identifiers';
import { deviceShape } from './devices';
import { endpoint, PEOPLE, ROLES } from './endpoint';
import { bool, choice, str } from './shapes';

const userShape = object({
  id: str,
  companyId: str,
  authUid: str,
  role: choice(ROLES),
  employeeId: str.nullable(),
  name: str,
  email: str.nullable(),
  status: choice(['invited', 'active', 'disabled']),
});
export type User = InferType<typeof userShape>;

const tokens = { accessToken: str, refreshToken: str };
const signedIn = object({ ...tokens, user: userShape });
export type SignedIn = InferType<typeof signedIn>;

/** An e-mail address, or a mobile number in its place. */
const login = text(254).required();
const codeAndPassword = object({ code: accessCode.required(), password: newPassword });

function isLogin(typed: unknown): boolean {
  return typeof typed !== 'string' || parseMobile(typed) !== null || email.isValidSync(typed);
}

/** One of the `companies` in a 409 `choose_company`. Colleagues who share a phone have one each. */
export interface CompanyChoice {
  id: string;
  name: string;
  userId: string;
  userName: string;
}

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create a company and its first admin',
  allow: 'anyone',
  body: object({
    companyName: text(120).required(),
    ownerName: text(120).required(),
    email: email.required(),
    password: newPassword,
  }),
  response: signedIn,
  creates: true,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/signin',
  summary:
    'Sign in by e-mail or mobile number. Of several companies it takes the one joined last, or with `canChoose` answers 409 with `companies`: name one by `companyId` or `userId`',
  allow: 'anyone',
  body: object({ email: login, password, canChoose: flag, companyId: uuid, userId: uuid }),
  response: signedIn,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/auth/invite/accept',
  summary: 'Use an invite code and choose a password',
  allow: 'anyone',
  body: codeAndPassword,
  response: signedIn,
});

export const requestReset = endpoint({
  method: 'POST',
  path: '/auth/reset/request',
  summary: 'Ask for a reset code. `canSend` tells of the server, never of the account',
  allow: 'anyone',
  body: object({ email: login.test('login', says('login_format'), isLogin) }),
  response: object({ canSend: bool }),
});

export const confirmReset = endpoint({
  method: 'POST',
  path: '/auth/reset/confirm',
  summary: 'Use a reset code, choose a password and end every other sign-in',
  allow: 'anyone',
  body: codeAndPassword,
  response: signedIn,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens. A kiosk gets `device` in place of `user`',
  allow: 'anyone',
  body: object({ refreshToken: text(1000).required() }),
  response: object({
    ...tokens,
    user: userShape.optional().default(undefined),
    device: deviceShape.optional().default(undefined),
  }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/signout',
  summary: 'End this sign-in',
  allow: [...PEOPLE, 'leaver'],
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/auth/password',
  summary: 'Change the password and end every other sign-in',
  allow: PEOPLE,
  body: object({ currentPassword: password, newPassword }),
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The person who is signed in',
  allow: PEOPLE,
  response: userShape,
});
