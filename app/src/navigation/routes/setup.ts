import { getSetup } from '@paband/core/api/setup';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { i18n } from '../../i18n/i18n';
import { callApi } from '../../services/api/client';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Setup: undefined;
    Locations: undefined;
    NewLocation: undefined;
    Location: { id: string };
  }
}

const t = i18n.getFixedT(null, 'setup');
const audience = ['admin'] as const;

export const setupArea: Area = {
  landing: {
    audience,
    choose: async () =>
      Object.values(await callApi(getSetup)).every(Boolean) ? undefined : 'Setup',
  },
  screens: [
    {
      name: 'Setup',
      path: 'setup',
      audience,
      title: () => t('checklist.title'),
      menu: { icon: ListChecks, group: 'settings' },
      load: async () => (await import('../../screens/setup/SetupScreen')).SetupScreen,
    },
    {
      name: 'Locations',
      path: 'locations',
      audience,
      title: () => t('locations.title'),
      menu: { icon: MapPin, group: 'people' },
      load: async () => (await import('../../screens/setup/LocationsScreen')).LocationsScreen,
    },
    {
      name: 'NewLocation',
      path: 'locations/new',
      audience,
      title: () => t('locations.add'),
      load: async () => (await import('../../screens/setup/NewLocationScreen')).NewLocationScreen,
    },
    {
      name: 'Location',
      path: 'locations/:id',
      audience,
      title: () => t('locations.edit'),
      load: async () => (await import('../../screens/setup/LocationScreen')).LocationScreen,
    },
  ],
};
