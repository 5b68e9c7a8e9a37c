import type { Route } from '../http/route';
import { assignmentRoutes } from './assignment-routes';
import { holidayRoutes } from './holiday-routes';
import { leaveRoutes } from './leave-routes';
import { planRoutes } from './plan-routes';
import { rosterRoutes } from './roster-routes';

export const scheduleRoutes: Route[] = [
  ...planRoutes,
  ...assignmentRoutes,
  ...holidayRoutes,
  ...leaveRoutes,
  ...rosterRoutes,
];
