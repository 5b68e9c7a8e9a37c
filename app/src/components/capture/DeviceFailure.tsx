import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionRow } from '../permissions/PermissionRow';

interface Props {
  part: 'camera' | 'microphone';
  onRetry: () => void;
}

export function DeviceFailure({ part, onRetry }: Props): ReactElement {
  const { t } = useTranslation('device');
  return (
    <PermissionRow
      icon={part === 'camera' ? CameraOff : MicOff}
      tone="danger"
      title={t(`capture.failed.${part}`)}
      reason={t('capture.failed.reason')}
      actions={[{ label: t('tryAgain'), icon: RotateCw, onPress: onRetry }]}
    />
  );
}
