import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SIZE } from '../../themes/theme';
import { type Action, Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { Countdown } from './Countdown';
import type { CaptureProps, CaptureTurn } from './useCaptureTurn';

interface Props {
  mode: CaptureProps['mode'];
  turn: CaptureTurn;
  shutter: Omit<Action, 'onPress'>;
  /** What to say while the device is not ready. */
  preparing?: string;
  /** What to show while the sample is being taken, if that takes a while. */
  capturing?: ReactNode;
}

function Busy({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="status" justify="center" gap="md">
      <ActivityIndicator aria-hidden color={colors.success} />
      <Text variant="label">{label}</Text>
    </Row>
  );
}

/** Keeps one height through every phase, so that nothing above it moves. */
export function CaptureControls({
  mode,
  turn,
  shutter,
  preparing,
  capturing,
}: Props): ReactElement {
  const { t } = useTranslation('device');

  function control(): ReactNode {
    const checking = <Busy label={t('capture.checking')} />;
    if (turn.phase === 'checking') return checking;
    if (turn.phase === 'capturing') return capturing ?? checking;
    if (preparing) return <Busy label={preparing} />;
    if (turn.phase === 'counting') return <Countdown onDone={turn.capture} />;
    if (mode === 'manual') return <Button {...shutter} onPress={turn.capture} />;
    return <Button label={t('tryAgain')} icon={RotateCw} onPress={turn.restart} />;
  }

  return (
    <Stack justify="center" style={{ minHeight: SIZE.disc }}>
      {control()}
    </Stack>
  );
}
