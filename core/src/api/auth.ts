import { object, type InferType } from 'yup';
import { accessCode, email, newPassword, password, text, uuid } from '../input/fields';
import { deviceShape } from './devices';
import { endpoint, PEOPLE, ROLES } from './endpoint';
import { choice, str } from './shapes';

export const userShape = object({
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
  summary: 'Sign in with an e-mail address or a mobile number',
  allow: 'anyone',
  body: object({ email: text(254).required(), password, companyId: uuid }),
  response: signedIn,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/auth/invite/accept',
  summary: 'Use an invite code and choose a password',
  allow: 'anyone',
  body: object({ code: accessCode.required(), password: newPassword }),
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
