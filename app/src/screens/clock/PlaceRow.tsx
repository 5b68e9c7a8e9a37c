import type { WorkLocation } from '@paband/core/api/locations';
import { judgePhonePlace } from '@paband/core/attendance/geofence';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/format';
import type { Fix } from '../../services/location/types';
import { DetailRow } from './DetailRow';

export function PlaceRow({ fix, location }: { fix?: Fix; location: WorkLocation }): ReactElement {
  const { t } = useTranslation('clock');
  if (!fix)
    return <DetailRow icon={LocateFixed} title={t('place.searching')} detail={location.name} />;

  const { blocked, distanceM } = judgePhonePlace(fix, location, false);
  return (
    <DetailRow
      icon={blocked ? MapPinX : MapPinCheck}
      tone={blocked ? 'warning' : 'success'}
      title={t(`place.${blocked ?? 'inside'}`, { name: location.name })}
      detail={t('place.detail', {
        distance: formatDistance(distanceM ?? 0),
        accuracy: formatDistance(fix.accuracyM),
      })}
    />
  );
}
