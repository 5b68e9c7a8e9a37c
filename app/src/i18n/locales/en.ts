import auth from './en/auth.json';
import clock from './en/clock.json';
import common from './en/common.json';
import company from './en/company.json';
import device from './en/device.json';
import kiosk from './en/kiosk.json';
import payroll from './en/payroll.json';
import people from './en/people.json';
import profile from './en/profile.json';
import review from './en/review.json';
import schedules from './en/schedules.json';
import setup from './en/setup.json';
import timesheet from './en/timesheet.json';
import verification from './en/verification.json';

export const en = {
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
