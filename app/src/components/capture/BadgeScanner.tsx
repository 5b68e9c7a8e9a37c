import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { useForeground } from '../../hooks/useForeground';
import { usePermission } from '../../hooks/usePermission';
import { CodeCamera } from '../../services/scanner/CodeCamera';
import type { CodeListener } from '../../services/scanner/types';
import { Stack } from '../layout/Stack';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { DeviceFailure } from './DeviceFailure';

const CORNERS = 'M4 26V12q0-8 8-8h14M74 4h14q8 0 8 8v14M96 74v14q0 8-8 8H74M26 96H12q-8 0-8-8V74';
const TARGET = { height: '55%', width: '65%' } as const;
const NOTICE = { alignSelf: 'center', maxWidth: 460, width: '100%' } as const;
/** Nobody may be standing at a kiosk to press the button. */
const RETRY_AFTER_MS = 10_000;

function Centred({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack grow justify="center" padding="xl" style={NOTICE}>
      {children}
    </Stack>
  );
}

/** Fills its parent. Unmount it while another component uses the camera. */
export function BadgeScanner({ onCode, paused }: CodeListener): ReactElement {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const { state, ask } = usePermission('camera');
  const foreground = useForeground();
  const [broken, setBroken] = useState(false);

  useEffect(() => {
    if (!broken) return;
    const timer = setTimeout(() => setBroken(false), RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [broken]);

  if (state !== 'granted') {
    return (
      <Centred>
        {state && <PermissionNotice kind="camera" state={state} onAsk={() => void ask()} />}
      </Centred>
    );
  }
  if (broken) {
    return (
      <Centred>
        <DeviceFailure part="camera" onRetry={() => setBroken(false)} />
      </Centred>
    );
  }
  return (
    <Stack
      grow
      align="center"
      justify="center"
      accessible
      role="img"
      aria-label={t('scanner.label')}
    >
      {foreground && <CodeCamera onCode={onCode} paused={paused} onError={() => setBroken(true)} />}
      <View style={TARGET}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <G fill="none" strokeLinecap="round">
            <Path d={CORNERS} stroke={colors.scrim} strokeWidth={3} />
            <Path d={CORNERS} stroke={paused ? colors.onScrim : colors.accent} strokeWidth={1.8} />
          </G>
        </Svg>
      </View>
    </Stack>
  );
}
