import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { i18n } from '../../i18n/i18n';
import type { Area } from '../model';

/** `period` is any date of the pay period to show. `date` opens that day, and implies its period. */
interface TimesheetPlace {
  period?: string;
  date?: string;
}

declare module '../model' {
  interface ScreenParams {
    Timesheet: TimesheetPlace | undefined;
    EmployeeTimesheet: TimesheetPlace & { id: string };
  }
}

const t = i18n.getFixedT(null, 'timesheet');

export const timesheetArea: Area = {
  screens: [
    {
      name: 'Timesheet',
      path: 'timesheet',
      audience: ['staff'],
      title: () => t('title'),
      menu: { icon: ClipboardList, group: 'me' },
      load: async () => (await import('../../screens/timesheet/TimesheetScreen')).TimesheetScreen,
    },
    {
      name: 'EmployeeTimesheet',
      path: 'employees/:id/timesheet',
      audience: ['admin', 'manager'],
      title: () => t('title'),
      load: async () =>
        (await import('../../screens/timesheet/EmployeeTimesheetScreen')).EmployeeTimesheetScreen,
    },
  ],
};
