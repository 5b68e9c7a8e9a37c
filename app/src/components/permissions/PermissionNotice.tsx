import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { permissions } from '../../services/permissions/permissions';
import type { PermissionKind, PermissionState } from '../../services/permissions/types';
import type { Action } from '../buttons/Button';
import { PermissionRow } from './PermissionRow';

const ICONS = { location: MapPin, camera: Camera, microphone: Mic };

interface Props {
  kind: PermissionKind;
  state: PermissionState;
  onAsk: () => void;
  /** Further ways forward, shown after the notice's own. */
  actions?: Action[];
}

export function PermissionNotice({ kind, state, onAsk, actions = [] }: Props): ReactElement {
  const { t } = useTranslation('device');
  const { openSettings } = permissions;
  const settings: Action[] = openSettings
    ? [{ label: t('openSettings'), icon: Settings, onPress: () => void openSettings() }]
    : [];
  const afterRefusal = [...settings, { label: t('tryAgain'), icon: RotateCw, onPress: onAsk }];
  const title = t(`permissions.${kind}.title`);
  const reason = t(`permissions.${kind}.reason`);
  const howToAllow = t(openSettings ? 'permissions.allowInSettings' : 'permissions.allowInBrowser');

  const { ways, ...words } = {
    granted: { title: t(`permissions.${kind}.granted`), reason, ways: [] },
    denied: { title, reason, ways: [{ label: t(`permissions.${kind}.allow`), onPress: onAsk }] },
    blocked: {
      title: t(`permissions.${kind}.blocked`),
      reason: `${reason} ${howToAllow}`,
      ways: afterRefusal,
    },
    approximate: {
      title: t('location.approximate.title'),
      reason: t('location.approximate.reason'),
      ways: afterRefusal,
    },
    insecure_origin: { title, reason: t('permissions.insecureOrigin'), ways: [] },
  }[state];

  return (
    <PermissionRow
      {...words}
      icon={state === 'granted' ? Check : ICONS[kind]}
      tone={state === 'granted' || state === 'denied' ? 'success' : 'warning'}
      actions={[...ways, ...actions]}
    />
  );
}
