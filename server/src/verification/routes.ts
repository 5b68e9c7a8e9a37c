import {
  checkEnrollmentSample,
  deleteEnrollment,
  enroll,
  getEnrollmentPhoto,
  listEnrollments,
} from '@paband/core/api/enrollments';
import { employeeInReach } from '../access/reach';
import { route, type Route } from '../http/route';
import { enrollEmployee, faultInSample } from './enroll';
import {
  enrollmentPhotoRef,
  enrollmentsOf,
  presentEnrollment,
  withdrawConsent,
} from './enrollments';
import { sampleDownload } from './samples';

export const verificationRoutes: Route[] = [
  route(listEnrollments, async call => {
    const { id } = await employeeInReach(call, call.params.id, 'attendance');
    return { items: await enrollmentsOf(call, id), nextCursor: null };
  }),

  route(enroll, async call => {
    const { id } = await employeeInReach(call, call.params.id, 'private');
    return presentEnrollment(call, await enrollEmployee(call, id, call.params.kind));
  }),

  route(checkEnrollmentSample, async call => {
    await employeeInReach(call, call.params.id, 'private');
    return { hint: await faultInSample(call, call.params.kind) };
  }),

  route(deleteEnrollment, async call => {
    const { id } = await employeeInReach(call, call.params.id, 'private');
    await withdrawConsent(call, id, call.params.kind);
  }),

  route(getEnrollmentPhoto, async call => {
    const { id } = await employeeInReach(call, call.params.id, 'attendance');
    return sampleDownload(call, await enrollmentPhotoRef(call.db, id));
  }),
];
