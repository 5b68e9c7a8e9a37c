import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { imageSource } from '../../services/files/image-source';
import { RADIUS } from '../../themes/theme';
import type { Slot } from './useEnrollment';

const THUMBNAIL = { borderRadius: RADIUS.tile, height: 84, width: 68 };

interface Props extends Slot {
  kind: BiometricKind;
  number: number;
  disabled: boolean;
  onTake: () => void;
}

export function SampleCard({ kind, number, sample, hint, disabled, onTake }: Props): ReactElement {
  const { t } = useTranslation('verification');
  const { colors } = useTheme();
  const photo = useMemo(() => kind === 'face' && sample && imageSource(sample), [kind, sample]);
  const name = t(`${kind}.sample`, { number });
  const action = t(sample ? 'samples.retake' : 'samples.take');
  const state = sample ? 'taken' : 'missing';

  return (
    <Card padding="md" stripe={hint ? 'danger' : undefined}>
      <Row gap="md">
        {photo ? (
          <Image aria-hidden source={photo} style={THUMBNAIL} />
        ) : (
          <Stack
            align="center"
            justify="center"
            style={[THUMBNAIL, { backgroundColor: colors.avatar }]}
          >
            <Icon
              icon={kind === 'face' ? Camera : AudioLines}
              size={28}
              color={sample ? 'success' : 'muted'}
            />
          </Stack>
        )}
        <Stack grow gap="none">
          <Text variant="label">{name}</Text>
          <Text color={hint ? 'danger' : 'muted'}>
            {hint ? t(`hint.${hint}`) : t(`samples.${state}`)}
          </Text>
        </Stack>
        <Button
          variant="link"
          label={action}
          spokenLabel={`${action}: ${name}`}
          disabled={disabled}
          onPress={onTake}
        />
      </Row>
    </Card>
  );
}
