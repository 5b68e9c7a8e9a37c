import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flag from 'lucide-react-native/icons/flag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { i18n } from '../../i18n/i18n';
import { LeaveBadge } from '../../screens/schedules/leave/LeaveBadge';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    MyShifts: undefined;
    Roster: { week?: string; locationId?: string; scheduleId?: string } | undefined;
    EmployeeSchedule: { id: string; week?: string };
    Assign: { employeeId?: string; scheduleId?: string; from?: string } | undefined;
    Schedules: undefined;
    NewSchedule: undefined;
    Schedule: { id: string };
    EditSchedule: { id: string };
    Leave: { view?: string } | undefined;
    Holidays: undefined;
  }
}

const t = i18n.getFixedT(null, 'schedules');

export const schedulesArea: Area = {
  screens: [
    {
      name: 'MyShifts',
      path: 'shifts',
      audience: ['staff'],
      title: () => t('mine.title'),
      menu: { icon: CalendarCheck, group: 'me' },
      load: async () =>
        (await import('../../screens/schedules/roster/MyShiftsScreen')).MyShiftsScreen,
    },
    {
      name: 'Roster',
      path: 'roster',
      audience: ['admin', 'manager'],
      title: () => t('roster.title'),
      menu: { icon: CalendarRange, group: 'schedules' },
      load: async () => (await import('../../screens/schedules/roster/RosterScreen')).RosterScreen,
    },
    {
      name: 'EmployeeSchedule',
      path: 'roster/people/:id',
      audience: ['admin', 'manager'],
      title: () => t('person.title'),
      load: async () =>
        (await import('../../screens/schedules/roster/EmployeeScheduleScreen'))
          .EmployeeScheduleScreen,
    },
    {
      name: 'Assign',
      path: 'roster/assign',
      audience: ['admin'],
      title: () => t('assign.title'),
      load: async () =>
        (await import('../../screens/schedules/assigning/AssignScreen')).AssignScreen,
    },
    {
      name: 'Schedules',
      path: 'schedules',
      audience: ['admin'],
      title: () => t('list.title'),
      menu: { icon: CalendarClock, group: 'schedules' },
      load: async () =>
        (await import('../../screens/schedules/plans/SchedulesScreen')).SchedulesScreen,
    },
    {
      name: 'NewSchedule',
      path: 'schedules/new',
      audience: ['admin'],
      title: () => t('form.newTitle'),
      load: async () =>
        (await import('../../screens/schedules/plans/NewScheduleScreen')).NewScheduleScreen,
    },
    {
      name: 'Schedule',
      path: 'schedules/:id',
      audience: ['admin'],
      title: () => i18n.t('term.schedule'),
      load: async () =>
        (await import('../../screens/schedules/plans/ScheduleScreen')).ScheduleScreen,
    },
    {
      name: 'EditSchedule',
      path: 'schedules/:id/edit',
      audience: ['admin'],
      title: () => t('form.editTitle'),
      load: async () =>
        (await import('../../screens/schedules/plans/EditScheduleScreen')).EditScheduleScreen,
    },
    {
      name: 'Leave',
      path: 'leave',
      audience: ['admin', 'manager', 'employee'],
      title: () => t('leave.title'),
      menu: { icon: TreePalm, group: 'schedules', badge: LeaveBadge },
      load: async () => (await import('../../screens/schedules/leave/LeaveScreen')).LeaveScreen,
    },
    {
      name: 'Holidays',
      path: 'holidays',
      audience: ['admin', 'manager', 'employee'],
      title: () => t('holidays.title'),
      menu: { icon: Flag, group: 'schedules' },
      load: async () =>
        (await import('../../screens/schedules/holidays/HolidaysScreen')).HolidaysScreen,
    },
  ],
};
