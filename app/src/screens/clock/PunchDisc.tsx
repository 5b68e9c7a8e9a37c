import Check from 'lucide-react-native/icons/check';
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
  // The tick is the answer for someone who cannot read the toast.
  const saved = step.name === 'done' && ['synced', 'queued'].includes(step.outcome.status);
  const fill = type === 'out' && !saved ? colors.clockOut : colors.accent;
  const action = type === 'break_end' ? 'resume' : type;

  function punch(): void {
    go.to('Clock');
    startPunch(type);
  }

  return (
    <Touchable
      aria-busy={working}
      disabled={!next || (step.name !== 'idle' && !saved)}
      onPress={punch}
      style={[styles.ring, { borderColor: fill }]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        {working ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          <Icon
            icon={saved ? Check : PUNCH_ICONS[type]}
            size={saved ? 28 : SIZE.icon}
            color="onAccent"
          />
        )}
        <Text
          variant="caption"
          weight="bold"
          color="onAccent"
          align="center"
          maxFontSizeMultiplier={1}
        >
          {t(`punch.${saved ? 'saved' : action}`)}
        </Text>
      </View>
    </Touchable>
  );
}
