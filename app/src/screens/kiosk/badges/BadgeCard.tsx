import { toByteArray } from 'base64-js';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrPicture from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { toast } from '../../../components/feedback/toast';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { files } from '../../../services/files/files';
import { RADIUS } from '../../../themes/theme';

const FRAME = { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' } as const;

interface Props {
  name: string;
  code: string;
  qrToken: string;
}

export function BadgeCard({ name, code, qrToken }: Props): ReactElement {
  const { t } = useTranslation('kiosk');
  const { colors } = useTheme();
  const picture = useRef<Svg>(null);

  function share(base64: string): void {
    const image = { bytes: toByteArray(base64.replace(/\s/g, '')), mediaType: 'image/png' };
    files.save(`badge-${code.replace(/[^\w-]/g, '')}.png`, image).catch(toast.failure);
  }

  return (
    <>
      <Card padding="xl" gap="lg">
        <View accessible role="img" aria-label={t('badge.picture', { name })} style={FRAME}>
          <QrPicture
            value={qrToken}
            size={240}
            quietZone={40}
            color={colors.onAccent}
            backgroundColor={colors.onScrim}
            getRef={(svg: Svg | null) => void (picture.current = svg)}
          />
        </View>
        <Stack gap="none">
          <Text variant="title" heading={2} align="center">
            {name}
          </Text>
          <Text color="muted" align="center">
            {code}
          </Text>
        </Stack>
      </Card>
      <Button
        icon={Share2}
        label={t('badge.share')}
        onPress={() => picture.current?.toDataURL(share)}
      />
    </>
  );
}
