import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { recordVoice } from '../../services/recorder/record-voice';
import { RADIUS } from '../../themes/theme';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { CaptureControls } from './CaptureControls';
import { CaptureFrame } from './CaptureFrame';
import { DeviceFailure } from './DeviceFailure';
import { Guidance } from './Guidance';
import { type CaptureProps, useCaptureTurn } from './useCaptureTurn';

const PHRASE = ['4', '7', '1', '9', '3'] as const;
const RECORDING_MS = 5_000;
const STEP_MS = 100;

/** Resolves after the recording time, or as soon as the person has left. */
function runClock(left: AbortSignal, onProgress: (share: number) => void): Promise<void> {
  return new Promise(resolve => {
    let elapsed = 0;
    const timer = setInterval(() => {
      elapsed += STEP_MS;
      onProgress(elapsed / RECORDING_MS);
      if (elapsed < RECORDING_MS && !left.aborted) return;
      clearInterval(timer);
      resolve();
    }, STEP_MS);
  });
}

function Phrase(): ReactElement {
  const { t } = useTranslation('device');
  return (
    <Row gap="xs" padding="sm" align="start">
      {PHRASE.map(digit => (
        <Stack key={digit} grow gap="none">
          <Text variant="display" align="center">
            {digit}
          </Text>
          <Text aria-hidden variant="label" color="muted" align="center">
            {t(`voice.digits.${digit}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

function Recording({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const bar = { borderRadius: RADIUS.pill, height: 8 };
  return (
    <Stack gap="sm">
      <Row role="status" justify="center">
        <Icon icon={Mic} color={progress > 0 ? 'danger' : 'muted'} size={28} />
        <Text variant="title">{t(progress > 0 ? 'voice.speakNow' : 'voice.starting')}</Text>
      </Row>
      <View style={[bar, { backgroundColor: colors.divider }]}>
        <View style={[bar, { backgroundColor: colors.accent, width: `${progress * 100}%` }]} />
      </View>
    </Stack>
  );
}

/** Fills its parent. */
export function VoiceCapture(props: CaptureProps): ReactElement {
  const { mode, title, hint, attemptsLeft, onCancel } = props;
  const { t } = useTranslation('device');
  const [progress, setProgress] = useState(0);
  const turn = useCaptureTurn(props, left => {
    setProgress(0);
    return recordVoice(() => runClock(left, setProgress));
  });

  return (
    <CaptureFrame title={title} needs="microphone" onCancel={onCancel}>
      {turn.phase === 'broken' ? (
        <DeviceFailure part="microphone" onRetry={turn.restart} />
      ) : (
        <>
          <Guidance kind="voice" hint={hint} attemptsLeft={attemptsLeft} />
          <Phrase />
          <CaptureControls
            mode={mode}
            turn={turn}
            shutter={{ label: t('voice.record'), icon: Mic }}
            capturing={<Recording progress={progress} />}
          />
        </>
      )}
    </CaptureFrame>
  );
}
