import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { type Glyph, Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';

interface Props {
  label: string;
  value: string | number;
  tone?: Tone;
  icon?: Glyph;
  selected?: boolean;
  onPress?: () => void;
}

export function StatTile({ label, value, tone, icon, selected, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const look: ViewStyle = {
    backgroundColor: colors.quietCard,
    borderColor: selected ? colors[tone ?? 'text'] : colors.quietCard,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: SPACE.md,
  };
  const content = (
    <>
      <Row justify="between">
        <Text color="muted" weight="medium">
          {label}
        </Text>
        {icon && <Icon icon={icon} size={18} color={tone ?? 'muted'} />}
      </Row>
      <Text variant={typeof value === 'number' ? 'welcome' : 'button'} weight="bold" color={tone}>
        {value}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={look}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={look}
    >
      {content}
    </Touchable>
  );
}
