import { object, type InferType } from 'yup';
import { BIOMETRIC_KINDS, SAMPLE_HINTS } from '../attendance/vocabulary';
import { oneOf } from '../input/fields';
import { ADMINS, endpoint, PEOPLE } from './endpoint';
import { byId, choice, int, listOf, pageOf, str } from './shapes';

export const ENROLLMENT_SAMPLES = 3;

const enrollmentShape = object({
  id: str,
  employeeId: str,
  kind: choice(BIOMETRIC_KINDS),
  templateRef: str,
  samples: int,
  enrolledAt: str,
  consentAt: str,
  /** The name of the admin who recorded the consent. */
  consentTakenBy: str.nullable().optional(),
  status: choice(['pending', 'enrolled', 'failed']),
  /** Colleagues whose face this one matches. Only admins are told. */
  possibleDoubles: listOf(object({ employeeId: str, name: str })),
});
export type Enrollment = InferType<typeof enrollmentShape>;

const byEmployeeAndKind = byId.shape({ kind: oneOf(BIOMETRIC_KINDS).required() });

const consent = '"true" once the employee has agreed';

export const listEnrollments = endpoint({
  method: 'GET',
  path: '/employees/:id/enrollments',
  summary: "An employee's face and voice enrollments",
  allow: PEOPLE,
  params: byId,
  response: pageOf(enrollmentShape),
});

export const enroll = endpoint({
  method: 'POST',
  path: '/employees/:id/enrollments/:kind',
  summary: 'Enroll a face or voice. A 422 `enrollment_failed` has `hints`, one for each sample',
  allow: ADMINS,
  params: byEmployeeAndKind,
  upload: { consent, sample: 'Three files of this name' },
  response: enrollmentShape,
  creates: true,
});

export const checkEnrollmentSample = endpoint({
  method: 'POST',
  path: '/employees/:id/enrollments/:kind/check',
  summary: 'Whether one sample is good enough to enroll. Nothing is stored',
  allow: ADMINS,
  params: byEmployeeAndKind,
  upload: { consent, sample: 'One file' },
  response: object({ hint: choice(SAMPLE_HINTS).nullable() }),
});

export const deleteEnrollment = endpoint({
  method: 'DELETE',
  path: '/employees/:id/enrollments/:kind',
  summary: 'Withdraw consent: the employee or an admin deletes the template and its samples',
  allow: PEOPLE,
  params: byEmployeeAndKind,
});

export const getEnrollmentPhoto = endpoint({
  method: 'GET',
  path: '/employees/:id/photo',
  summary: 'The first enrollment photo',
  allow: PEOPLE,
  params: byId,
  download: ['image/jpeg'],
});
