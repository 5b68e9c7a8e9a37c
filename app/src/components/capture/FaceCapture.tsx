import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { ThemeProvider, useTheme } from 'styled-components/native';

import { useForeground } from '../../hooks/useForeground';
import type { PhotoTaker } from '../../services/camera/types';
import { device } from '../../services/device/device';
import { lightColors } from '../../themes/colors';
import type { Theme } from '../../themes/theme';
import { CaptureControls } from './CaptureControls';
import { CaptureFrame } from './CaptureFrame';
import { DeviceFailure } from './DeviceFailure';
import { FaceViewfinder } from './FaceViewfinder';
import { Guidance } from './Guidance';
import { type CaptureProps, useCaptureTurn } from './useCaptureTurn';

/** Fills its parent. White and fully bright in either theme: at night the screen is the lamp. */
export function FaceCapture(props: CaptureProps): ReactElement {
  const { mode, title, hint, attemptsLeft, onCancel } = props;
  const { t } = useTranslation('device');
  const theme = useTheme();
  const lamp = useMemo<Theme>(() => ({ ...theme, scheme: 'light', colors: lightColors }), [theme]);
  const foreground = useForeground();
  const cameraRef = useRef<PhotoTaker>(null);
  const [live, setLive] = useState(false);
  const turn = useCaptureTurn(props, async () => cameraRef.current?.takePhoto());
  useEffect(() => (foreground ? device.brighten() : undefined), [foreground]);

  return (
    <ThemeProvider theme={lamp}>
      <StatusBar barStyle="dark-content" />
      <CaptureFrame title={title} needs="camera" onCancel={onCancel}>
        {turn.phase === 'broken' ? (
          <DeviceFailure part="camera" onRetry={turn.restart} />
        ) : (
          <>
            {foreground && (
              <FaceViewfinder cameraRef={cameraRef} onLiveChange={setLive} onError={turn.fail} />
            )}
            <Guidance kind="face" hint={hint} attemptsLeft={attemptsLeft} />
            <CaptureControls
              mode={mode}
              turn={turn}
              shutter={{ label: t('face.shutter'), icon: Camera }}
              preparing={live ? undefined : t('face.starting')}
            />
          </>
        )}
      </CaptureFrame>
    </ThemeProvider>
  );
}
