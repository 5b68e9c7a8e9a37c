import type { Area } from './model';
import { authArea } from './routes/auth';
import { clockArea } from './routes/clock';
import { companyArea } from './routes/company';
import { kioskArea } from './routes/kiosk';
import { payrollArea } from './routes/payroll';
import { peopleArea } from './routes/people';
import { profileArea } from './routes/profile';
import { reviewArea } from './routes/review';
import { schedulesArea } from './routes/schedules';
import { setupArea } from './routes/setup';
import { timesheetArea } from './routes/timesheet';
import { verificationArea } from './routes/verification';

/** In the order in which their entries appear within a menu group. */
export const AREAS: readonly Area[] = [
  authArea,
  clockArea,
  timesheetArea,
  reviewArea,
  peopleArea,
  verificationArea,
  schedulesArea,
  kioskArea,
  payrollArea,
  setupArea,
  companyArea,
  profileArea,
];
