import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { tint } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';
import { FieldFrame } from './FieldFrame';
import type { InputProps, Option } from './model';

const TICK = 16;

const CHIP: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.pill,
  borderWidth: 1,
  flexDirection: 'row',
  gap: SPACE.xs,
  maxWidth: '100%',
};

export interface ChoiceChipsProps<Value> extends InputProps<readonly Value[], Value[]> {
  options: readonly Option<Value>[];
  multiple?: boolean;
}

export function ChoiceChips<Value extends string | number | boolean>({
  options,
  multiple,
  value,
  onChange,
  ...frame
}: ChoiceChipsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const chosenLook = {
    backgroundColor: tint(colors.accent),
    borderColor: colors.success,
    paddingHorizontal: 10,
  };
  // As wide without its tick as with it, so that choosing moves nothing.
  const plainLook = { borderColor: colors.outline, paddingHorizontal: 10 + (TICK + SPACE.xs) / 2 };

  function choose(picked: Value): void {
    if (!multiple) onChange([picked]);
    else
      onChange(value.includes(picked) ? value.filter(one => one !== picked) : [...value, picked]);
  }

  return (
    <FieldFrame {...frame}>
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={frame.label}>
        {options.map(option => {
          const chosen = value.includes(option.value);
          return (
            <Touchable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              onPress={() => choose(option.value)}
              style={[CHIP, chosen ? chosenLook : plainLook]}
            >
              {chosen && <Icon icon={Check} size={TICK} color="success" />}
              <Text weight="medium" color={chosen ? 'success' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}
