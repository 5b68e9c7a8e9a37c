import { randomBytes } from 'node:crypto';
import { signIn } from '@paband/core/api/auth';
import { createEmployee } from '@paband/core/api/employees';
import type { ApiClient } from '../../../../dev/api-client';
import { sampleEmployee, TEST_PASSWORD, type SampleCompany } from '../../../../dev/sample-company';

export const NEW_PASSWORD = 'paratha after fajr';

/** Headers with which the trusted proxy reports a visitor whom no other test has used. */
export function newVisitor() {
  const group = () => randomBytes(2).toString('hex');
  return { 'x-forwarded-for': `2001:db8:${group()}:${group()}::1` };
}

export function trySignIn(
  api: ApiClient,
  email: string | null,
  password = TEST_PASSWORD,
  headers = newVisitor(),
) {
  return api.send(signIn, { body: { email, password }, headers });
}

export function invite(company: SampleCompany, fields = {}) {
  return company.admin.call(createEmployee, { body: sampleEmployee(company, fields) });
}
