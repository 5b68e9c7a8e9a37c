import type { BiometricKind, SampleHint } from '@paband/core/attendance/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { tint } from '../../themes/colors';
import { RADIUS } from '../../themes/theme';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { GuidePicture, type PictureName } from './GuidePicture';
import type { CaptureProps } from './useCaptureTurn';

const ADVICE = {
  face: {
    start: ['armsLength', 'face.start'],
    no_match: ['uncovered', 'face.no_match'],
    no_face: ['inOval', 'face.no_face'],
    too_dark: ['light', 'face.too_dark'],
    blurred: ['steady', 'face.blurred'],
    too_far: ['closer', 'face.too_far'],
    unreadable: ['armsLength', 'face.unreadable'],
    // One hint answers a punch with both samples, so it may be about the other one.
    too_short: ['armsLength', 'face.start'],
  },
  voice: {
    start: ['speak', 'voice.start'],
    no_match: ['speak', 'voice.no_match'],
    too_short: ['allWords', 'voice.too_short'],
    unreadable: ['speak', 'voice.unreadable'],
    no_face: ['speak', 'voice.start'],
    too_dark: ['speak', 'voice.start'],
    blurred: ['speak', 'voice.start'],
    too_far: ['speak', 'voice.start'],
  },
} as const satisfies Record<BiometricKind, Record<SampleHint | 'start', [PictureName, string]>>;

const DOT = { borderRadius: RADIUS.pill, height: 10, width: 10 };

interface Props extends Pick<CaptureProps, 'hint' | 'attemptsLeft'> {
  kind: BiometricKind;
}

export function Guidance({ kind, hint, attemptsLeft }: Props): ReactElement {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const [picture, words] = ADVICE[kind][hint ?? 'start'];
  const refused = !words.endsWith('.start');
  const ground = refused ? tint(colors.warning) : colors.quietCard;

  return (
    <Row gap="md" padding="md" style={{ backgroundColor: ground, borderRadius: RADIUS.banner }}>
      <GuidePicture name={picture} accent={refused ? colors.warning : colors.success} />
      <Stack grow gap="xs" aria-live="polite">
        <Text variant="heading">{t(`${words}.title`)}</Text>
        <Text>{t(`${words}.advice`)}</Text>
        {typeof attemptsLeft === 'number' && (
          <Row gap="xs">
            {Array.from({ length: attemptsLeft }, (_, index) => (
              <View key={index} style={[DOT, { backgroundColor: colors.warning }]} />
            ))}
            <Text weight="medium" color="warning">
              {t('capture.attemptsLeft', { count: attemptsLeft })}
            </Text>
          </Row>
        )}
      </Stack>
    </Row>
  );
}
