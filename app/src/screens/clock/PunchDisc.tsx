import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/texts/Text';
import { useOwnRecord } from '../../hooks/useOwnRecord';
import { go } from '../../navigation/go';
import { startPunch, usePunchFlow } from '../../services/punching/punch-flow';
import { RADIUS, SIZE } from '../../themes/theme';
import { PUNCH_ICONS } from './punch-icons';
import { useStanding } from './useStanding';

const styles = StyleSheet.create({
  ring: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    height: SIZE.disc,
    padding: 2,
    width: SIZE.disc,
  },
  face: { alignItems: 'center', borderRadius: RADIUS.pill, flex: 1, justifyContent: 'center' },
});

export function PunchDisc(): ReactElement {
  const { t } = useTranslation('clock');
  const { colors } = useTheme();
  const step = usePunchFlow(flow => flow.step);
  const next = useStanding(useOwnRecord().data)?.standing.allowed[0];
  const working = step.name === 'locating' || step.name === 'saving';
  const type = working ? step.draft.punch.type : (next ?? 'in');
  const fill = type === 'out' ? colors.clockOut : colors.accent;

  function punch(): void {
    go.to('Clock');
    startPunch(type);
  }

  return (
    <Touchable
      aria-busy={working}
      disabled={!next || step.name !== 'idle'}
      onPress={punch}
      style={[styles.ring, { borderColor: fill }]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        {working ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          <Icon icon={PUNCH_ICONS[type]} color="onAccent" />
        )}
        <Text
          variant="caption"
          weight="bold"
          color="onAccent"
          align="center"
          allowFontScaling={false}
        >
          {t(`punch.${type}`)}
        </Text>
      </View>
    </Touchable>
  );
}
