import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/feedback/Loading';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { Panel } from './Panel';

export function WaitingPanel({ name }: { name?: string }): ReactElement {
  const { t } = useTranslation('kiosk');
  return (
    <Panel>
      <Stack gap="none">
        <Text variant="display" heading={1} align="center" numberOfLines={2}>
          {name ?? t('mode.checking')}
        </Text>
        <Loading />
      </Stack>
    </Panel>
  );
}
