import { getSetup, type SetupProgress } from '@paband/core/api/setup';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/cards/Chip';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { Row } from '../../components/layout/Row';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/texts/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { go } from '../../navigation/go';
import { RADIUS, SPACE } from '../../themes/theme';

const STEPS = [
  { key: 'location', screen: 'Locations', icon: MapPin },
  { key: 'schedule', screen: 'Schedules', icon: CalendarClock },
  { key: 'employees', screen: 'Employees', icon: Users },
  { key: 'payrollRules', screen: 'PayrollRules', icon: Banknote },
] as const;

function StepsBar({ done }: { done: number }): ReactElement {
  const { colors } = useTheme();
  const segment = { borderRadius: RADIUS.pill, flex: 1, height: SPACE.sm };
  return (
    <Row aria-hidden gap="xs">
      {STEPS.map(({ key }, index) => (
        <View
          key={key}
          style={[segment, { backgroundColor: index < done ? colors.accent : colors.divider }]}
        />
      ))}
    </Row>
  );
}

function Checklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation('setup');
  const done = STEPS.filter(step => progress[step.key]).length;
  const next = STEPS.find(step => !progress[step.key]);
  return (
    <>
      <Card quiet>
        <Text variant="button" weight="bold" heading={2}>
          {t(next ? 'checklist.welcome' : 'checklist.finished')}
        </Text>
        <StepsBar done={done} />
        <Text color="muted">
          {t('checklist.progress', { fraction: `${done}/${STEPS.length}` })}
        </Text>
      </Card>
      <ListCard>
        {STEPS.map(({ key, screen, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`checklist.${key}.title`)}
            subtitle={t(`checklist.${key}.hint`)}
            trailing={
              progress[key] ? (
                <Chip tone="success" icon={Check} label={t('checklist.done')} />
              ) : (
                <Chip label={t('checklist.notDone')} />
              )
            }
            onPress={() => go.to(screen)}
          />
        ))}
      </ListCard>
      <Button
        label={t(next ? 'checklist.next' : 'checklist.openBoard')}
        onPress={() => go.to(next?.screen ?? 'Board')}
      />
    </>
  );
}

export function SetupScreen(): ReactElement {
  const setup = useApiQuery(getSetup);
  return (
    <Page onRefresh={setup.refetch}>
      <QueryView query={setup}>{progress => <Checklist progress={progress} />}</QueryView>
    </Page>
  );
}
