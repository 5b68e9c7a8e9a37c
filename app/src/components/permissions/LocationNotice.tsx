import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { positioning } from '../../services/location/positioning';
import type { LocationProblem } from '../../services/location/types';
import { permissions } from '../../services/permissions/permissions';
import type { Action } from '../buttons/Button';
import { PermissionNotice } from './PermissionNotice';
import { PermissionRow } from './PermissionRow';

interface Props {
  problem: LocationProblem;
  /** Also called after the person has answered the system's prompt. */
  onRetry: () => void;
  /** Further ways forward, such as the kiosk or a correction. */
  actions?: Action[];
}

export function LocationNotice({ problem, onRetry, actions = [] }: Props): ReactElement {
  const { t } = useTranslation('device');

  if (problem !== 'switched_off' && problem !== 'timed_out') {
    const ask = (): void => void permissions.ask('location').then(() => onRetry());
    return <PermissionNotice kind="location" state={problem} onAsk={ask} actions={actions} />;
  }

  const { openSwitch } = positioning;
  const switchOn: Action[] =
    problem === 'switched_off' && openSwitch
      ? [{ label: t('location.switchOn'), icon: Settings, onPress: () => void openSwitch() }]
      : [];
  return (
    <PermissionRow
      icon={problem === 'switched_off' ? MapPinOff : SatelliteDish}
      tone="warning"
      title={t(`location.${problem}.title`)}
      reason={t(`location.${problem}.reason`)}
      actions={[
        ...switchOn,
        { label: t('tryAgain'), icon: RotateCw, onPress: onRetry },
        ...actions,
      ]}
    />
  );
}
