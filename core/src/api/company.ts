import { object, type InferType } from 'yup';
import { flag, password, text, whole } from '../input/fields';
import { ADMINS, endpoint, PEOPLE } from './endpoint';
import { bool, int, str } from './shapes';

const companyShape = object({
  id: str,
  name: str,
  country: str,
  currency: str,
  timezone: str,
  createdAt: str,
  mapEnabled: bool,
  browserPunches: bool,
  retentionDays: int,
});
export type Company = InferType<typeof companyShape>;

export const getCompany = endpoint({
  method: 'GET',
  path: '/company',
  summary: 'The company and its settings',
  allow: PEOPLE,
  response: companyShape,
});

export const companySettings = {
  name: text(120),
  mapEnabled: flag,
  browserPunches: flag,
  retentionDays: whole(7, 3650, 'retention_range'),
};

export const updateCompany = endpoint({
  method: 'PATCH',
  path: '/company',
  summary: 'Change the settings given',
  allow: ADMINS,
  body: object(companySettings),
  response: companyShape,
});

export const exportCompany = endpoint({
  method: 'GET',
  path: '/company/export',
  summary: "All of the company's records, with its photos and recordings unless `media=false`",
  allow: ADMINS,
  query: object({ media: flag.default(true) }),
  download: ['application/zip'],
});

export const deleteCompany = endpoint({
  method: 'POST',
  path: '/company/delete',
  summary: "Delete the company and everything in it for good. It takes the caller's password",
  allow: ADMINS,
  body: object({ password }),
});
