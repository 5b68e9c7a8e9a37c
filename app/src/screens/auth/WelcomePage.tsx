import Banknote from 'lucide-react-native/icons/banknote';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/icons/Icon';
import { Page } from '../../components/layout/Page';
import type { PageHeaderProps } from '../../components/layout/PageHeader';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { useFontScale } from '../../hooks/useFontScale';
import { useWide } from '../../hooks/useWide';
import { GatePicture } from './GatePicture';

const POINTS = [
  ['clockIn', ScanFace],
  ['offline', WifiOff],
  ['payroll', Banknote],
  ['privacy', ShieldCheck],
] as const;

const PICTURE_FROM_HEIGHT = 640;

function Showcase(): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return (
    <Stack grow align="center" justify="center" style={{ backgroundColor: colors.tile }}>
      <Stack gap="xxl" padding="xxl" style={{ maxWidth: 500 }}>
        {height >= PICTURE_FROM_HEIGHT * fontScale && <GatePicture />}
        <Stack>
          {POINTS.map(([point, icon]) => (
            <Row key={point} gap="lg">
              <Icon icon={icon} size={24} color="success" />
              <Text variant="heading" weight="regular">
                {t(`showcase.${point}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Stack>
    </Stack>
  );
}

/** A signed-out screen. A wide window also has room to say what Paband is. */
export function WelcomePage(page: PropsWithChildren<PageHeaderProps>): ReactElement {
  return (
    <Row grow gap="none" align="stretch">
      {useWide() && <Showcase />}
      <Stack grow>
        <Page width="narrow" {...page} />
      </Stack>
    </Row>
  );
}
