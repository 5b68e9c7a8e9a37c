import type { PunchType } from '@paband/core/attendance/vocabulary';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../../components/buttons/Button';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { formatTimeAt } from '../../../i18n/format';
import type { Greeting } from '../../../services/kiosk/judge-scan';
import { backToScanner, choosePunch, greetingMs } from '../../../services/kiosk/scan-flow';
import { RADIUS, SPACE } from '../../../themes/theme';
import { PUNCH_ICONS } from '../../clock/punch-icons';
import { Panel } from './Panel';

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    flexBasis: 210,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACE.md,
    justifyContent: 'center',
    minHeight: 96,
    padding: SPACE.md,
  },
  leading: { flexBasis: '100%', minHeight: 132 },
  bar: { borderRadius: RADIUS.pill, height: 8 },
});

function Choice({ type, leading }: { type: PunchType; leading: boolean }): ReactElement {
  const { t } = useTranslation('clock');
  const { colors } = useTheme();
  const ink = leading ? 'onAccent' : 'text';
  const fill = type === 'out' ? colors.clockOut : colors.accent;
  const look = leading
    ? [styles.leading, { backgroundColor: fill, borderColor: fill }]
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable onPress={() => choosePunch(type)} style={[styles.choice, look]}>
      <Icon icon={PUNCH_ICONS[type]} color={ink} size={leading ? 44 : 28} />
      <Text variant={leading ? 'display' : 'welcome'} color={ink} align="center">
        {t(`punch.${type}`)}
      </Text>
    </Touchable>
  );
}

function TimeLeft({ greeting }: { greeting: Greeting }): ReactElement {
  const { colors, rtl } = useTheme();
  const [spent] = useState(() => new Animated.Value(0));
  useEffect(() => {
    spent.setValue(0);
    const duration = greetingMs(greeting);
    const filling = Animated.timing(spent, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    filling.start();
    return () => filling.stop();
  }, [spent, greeting]);

  const fill = { transform: [{ scaleX: spent }], transformOrigin: rtl ? 'right' : 'left' };
  const backgroundColor = greeting.question ? colors.warning : colors.accent;
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <Animated.View style={[styles.bar, { backgroundColor }, fill]} />
    </View>
  );
}

export function GreetingPanel({ greeting }: { greeting: Greeting }): ReactElement {
  const { t } = useTranslation(['kiosk', 'clock', 'common']);
  const { name, question, choices, lastPunch, scan } = greeting;
  const last =
    lastPunch && t(`clock:result.done.${lastPunch.type}`, { time: formatTimeAt(lastPunch.at) });
  return (
    <Panel>
      <Stack gap="xs" aria-live="assertive">
        <Text variant="display" heading={1} align="center" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant="title"
          weight="regular"
          color={question ? 'warning' : 'muted'}
          align="center"
        >
          {question ? t(`question.${question}`, { last }) : formatTimeAt(scan.at)}
        </Text>
      </Stack>
      <TimeLeft greeting={greeting} />
      <Row wrap gap="lg" align="stretch">
        {choices.map((type, index) => (
          <Choice key={type} type={type} leading={index === 0 && !question} />
        ))}
      </Row>
      <Stack align="center">
        <Button
          variant="secondary"
          icon={X}
          label={t('common:action.cancel')}
          onPress={backToScanner}
        />
      </Stack>
    </Panel>
  );
}
