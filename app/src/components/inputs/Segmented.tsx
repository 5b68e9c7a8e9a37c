import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS, SPACE } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../texts/Text';
import type { Option } from './model';

const Rail = styled.View`
  background-color: ${({ theme }) => theme.colors.field};
  border-radius: ${RADIUS.banner}px;
  flex-direction: row;
  flex-wrap: wrap;
  padding: 2px;
`;

const SEGMENT: ViewStyle = {
  borderColor: 'transparent',
  borderRadius: RADIUS.card,
  borderWidth: 1,
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: SPACE.sm,
};

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const chosenLook = { backgroundColor: colors.page, borderColor: colors.outline };
  return (
    <Rail role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[SEGMENT, chosen && chosenLook]}
          >
            <Text weight="medium" color={chosen ? 'text' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Rail>
  );
}
