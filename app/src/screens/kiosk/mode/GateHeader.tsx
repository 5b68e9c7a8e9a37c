import type { KioskFacts } from '@paband/core/api/kiosk';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip } from '../../../components/cards/Chip';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { useOnline } from '../../../hooks/useOnline';
import { SPACE } from '../../../themes/theme';
import { PendingPill } from '../../clock/PendingPill';

const BAR = { paddingEnd: SPACE.sm, paddingStart: SPACE.lg, paddingVertical: SPACE.sm };

export function GateHeader({
  facts,
  onMenu,
}: {
  facts: KioskFacts;
  onMenu: () => void;
}): ReactElement {
  const { t } = useTranslation('kiosk');
  const online = useOnline();
  return (
    <Row style={BAR}>
      <Stack grow gap="none">
        <Text variant="heading" numberOfLines={1}>
          {facts.companyName}
        </Text>
        <Text color="muted" numberOfLines={1}>
          {facts.deviceName}
        </Text>
      </Stack>
      {!online && <Chip icon={WifiOff} label={t('mode.offline')} />}
      <PendingPill />
      <IconButton icon={LockKeyhole} color="muted" label={t('menu.title')} onPress={onMenu} />
    </Row>
  );
}
