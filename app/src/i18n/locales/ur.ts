import auth from './ur/auth.json';
import clock from './ur/clock.json';
import common from './ur/common.json';
import company from './ur/company.json';
import device from './ur/device.json';
import kiosk from './ur/kiosk.json';
import payroll from './ur/payroll.json';
import people from './ur/people.json';
import profile from './ur/profile.json';
import review from './ur/review.json';
import schedules from './ur/schedules.json';
import setup from './ur/setup.json';
import timesheet from './ur/timesheet.json';
import verification from './ur/verification.json';

export const ur = {
  auth,
  clock,
  common,
  company,
  device,
  kiosk,
  payroll,
  people,
  profile,
  review,
  schedules,
  setup,
  timesheet,
  verification,
};
