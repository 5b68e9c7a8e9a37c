import { checkingFilters } from '../access/filters';
import { auditRoutes } from '../audit/routes';
import { authRoutes } from '../auth/routes';
import { companyRoutes } from '../company/routes';
import { kioskRoutes } from '../kiosk/routes';
import { payrollRoutes } from '../payroll/routes';
import { peopleRoutes } from '../people/routes';
import { punchRoutes } from '../punches/routes';
import { scheduleRoutes } from '../schedules/routes';
import { timesheetRoutes } from '../timesheet/routes';
import { verificationRoutes } from '../verification/routes';
import { healthRoute } from './health';
import type { Route } from './route';

export const allRoutes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...companyRoutes,
  ...auditRoutes,
  ...peopleRoutes,
  ...scheduleRoutes,
  ...verificationRoutes,
  ...punchRoutes,
  ...timesheetRoutes,
  ...kioskRoutes,
  ...payrollRoutes,
].map(checkingFilters);
