import { getSetup, type SetupProgress } from '@paband/core/api/setup';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAudiences } from '../../navigation/audience';
import { go } from '../../navigation/go';
import { SPACE } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { Card } from '../cards/Card';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';

/** Leads back to an unfinished checklist. On a step's own screen it waits until that is done. */
export function SetupReminder({ step }: { step?: keyof SetupProgress }): ReactElement | null {
  const { t } = useTranslation('setup');
  const progress = useApiQuery(getSetup, {}, { enabled: useAudiences().includes('admin') }).data;
  const steps = Object.values(progress ?? {});
  if ((step && !progress?.[step]) || steps.every(Boolean)) return null;
  const fraction = `${steps.filter(Boolean).length}/${steps.length}`;
  return (
    <Card quiet padding="none">
      <Row gap="none" style={{ paddingStart: SPACE.md }}>
        <Row grow>
          <Icon icon={ListChecks} color="success" />
          <Text>{t('checklist.progress', { fraction })}</Text>
        </Row>
        <Button variant="link" label={t('checklist.resume')} onPress={() => go.to('Setup')} />
      </Row>
    </Card>
  );
}
