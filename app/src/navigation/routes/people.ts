import Users from 'lucide-react-native/icons/users';
import { i18n } from '../../i18n/i18n';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Employees: { search?: string; status?: string; locationId?: string } | undefined;
    NewEmployee: undefined;
    ImportEmployees: undefined;
    Employee: { id: string };
    EditEmployee: { id: string };
  }
}

const t = i18n.getFixedT(null, ['people', 'common']);

export const peopleArea: Area = {
  screens: [
    {
      name: 'Employees',
      path: 'employees',
      audience: ['admin', 'manager'],
      title: () => t('list.title'),
      menu: { icon: Users, group: 'people' },
      load: async () => (await import('../../screens/people/EmployeesScreen')).EmployeesScreen,
    },
    {
      name: 'NewEmployee',
      path: 'employees/new',
      audience: ['admin'],
      title: () => t('list.add'),
      load: async () => (await import('../../screens/people/NewEmployeeScreen')).NewEmployeeScreen,
    },
    {
      name: 'ImportEmployees',
      path: 'employees/import',
      audience: ['admin'],
      title: () => t('import.title'),
      load: async () => (await import('../../screens/people/ImportScreen')).ImportScreen,
    },
    {
      name: 'Employee',
      path: 'employees/:id',
      audience: ['admin', 'manager'],
      title: () => t('common:term.employee'),
      load: async () => (await import('../../screens/people/EmployeeScreen')).EmployeeScreen,
    },
    {
      name: 'EditEmployee',
      path: 'employees/:id/edit',
      audience: ['admin'],
      title: () => t('form.editTitle'),
      load: async () =>
        (await import('../../screens/people/EditEmployeeScreen')).EditEmployeeScreen,
    },
  ],
};
