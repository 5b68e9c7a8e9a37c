import { object, type InferType } from 'yup';
import { ADMINS, endpoint } from './endpoint';
import { bool } from './shapes';

const setupShape = object({ location: bool, schedule: bool, employees: bool, payrollRules: bool });
export type SetupProgress = InferType<typeof setupShape>;

export const getSetup = endpoint({
  method: 'GET',
  path: '/company/setup',
  summary: 'Which steps of the setup checklist are done',
  allow: ADMINS,
  response: setupShape,
});
