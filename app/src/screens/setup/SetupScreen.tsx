import { getCompany } from '@paband/core/api/company';
import { getSetup, type SetupProgress } from '@paband/core/api/setup';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tablet from 'lucide-react-native/icons/tablet';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/texts/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { go } from '../../navigation/go';
import { SPACE } from '../../themes/theme';
import { ProgressRing } from './ProgressRing';
import { SetupStep } from './SetupStep';

const STEPS = [
  { step: 'location', icon: MapPin, screen: 'Locations', form: 'NewLocation' },
  { step: 'schedule', icon: CalendarClock, screen: 'Schedules', form: 'NewSchedule' },
  { step: 'employees', icon: Users, screen: 'Employees', form: 'NewEmployee' },
  { step: 'payrollRules', icon: Banknote, screen: 'PayrollRules', form: 'PayrollRules' },
] as const;

const EXTRAS = [
  { extra: 'kiosk', icon: Tablet, screen: 'Kiosks' },
  { extra: 'holidays', icon: Flag, screen: 'Holidays' },
] as const;

function Afterwards(): ReactElement {
  const { t } = useTranslation('setup');
  return (
    <>
      <Button label={t('checklist.openBoard')} onPress={() => go.to('Board')} />
      <Section title={t('extras.title')}>
        <ListCard>
          {EXTRAS.map(({ extra, icon, screen }) => (
            <ListRow
              key={extra}
              icon={icon}
              title={t(`extras.${extra}.title`)}
              subtitle={t(`extras.${extra}.hint`)}
              onPress={() => go.to(screen)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function Checklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation('setup');
  const done = STEPS.filter(({ step }) => progress[step]).length;
  const next = STEPS.find(({ step }) => !progress[step])?.step;
  return (
    <>
      <Row gap="lg" style={{ paddingVertical: SPACE.sm }}>
        <ProgressRing done={done} total={STEPS.length} />
        <Stack grow gap="xs">
          <Text variant="button" weight="bold" heading={2}>
            {t(next ? 'checklist.welcome' : 'checklist.finished')}
          </Text>
          <Text color="muted">
            {t('checklist.progress', { fraction: `${done}/${STEPS.length}` })}
          </Text>
        </Stack>
      </Row>
      <Stack gap="md">
        {STEPS.map(({ step, icon, screen, form }) => (
          <SetupStep
            key={step}
            step={step}
            icon={icon}
            done={progress[step]}
            onOpen={() => go.to(screen)}
            onStart={step === next ? () => go.to(form) : undefined}
          />
        ))}
      </Stack>
      {!next && <Afterwards />}
    </>
  );
}

export function SetupScreen(): ReactElement {
  const setup = useApiQuery(getSetup);
  const company = useApiQuery(getCompany).data;
  return (
    <Page subtitle={company?.name} onRefresh={setup.refetch}>
      <QueryView query={setup}>{progress => <Checklist progress={progress} />}</QueryView>
    </Page>
  );
}
