import { plainCode } from '@paband/core/input/identifiers';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef, type Theme as BoxesLook } from 'react-native-otp-entry';
import { useTheme } from 'styled-components/native';
import { RADIUS, SIZE, SPACE } from '../../themes/theme';
import { TEXT_VARIANTS } from '../../themes/typography';
import { FieldFrame } from './FieldFrame';
import type { InputProps } from './model';

// A code reads from the left in Urdu too.
const LEFT_TO_RIGHT = { dir: 'ltr', style: { direction: 'ltr' } } as const;

export interface CodeBoxesProps extends InputProps<string> {
  length: number;
  /** Digits only, shown as dots. */
  pin?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function CodeBoxes({
  length,
  pin,
  autoFocus = false,
  value,
  onChange,
  onSubmit,
  ...frame
}: CodeBoxesProps): ReactElement {
  const { colors, fonts } = useTheme();
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);

  const look: BoxesLook = {
    containerStyle: { gap: length > 6 ? SPACE.xs : SPACE.sm },
    pinCodeContainerStyle: {
      backgroundColor: colors.field,
      borderColor: frame.error ? colors.danger : colors.outline,
      borderRadius: RADIUS.tile,
      flex: 1,
      height: SIZE.control,
    },
    focusedPinCodeContainerStyle: { borderWidth: 2 },
    pinCodeTextStyle: {
      color: colors.text,
      fontFamily: fonts.medium,
      fontSize: TEXT_VARIANTS.title.size,
    },
  };

  // The boxes themselves would refuse a pasted "ACDE-FGHJ" or Urdu digits.
  function change(typed: string): void {
    onChange(
      plainCode(typed)
        .replace(pin ? /\D/g : /[^A-Z\d]/g, '')
        .slice(0, length),
    );
  }

  return (
    <FieldFrame {...frame}>
      <View {...LEFT_TO_RIGHT}>
        <OtpInput
          ref={boxes}
          numberOfDigits={length}
          type={pin ? 'numeric' : 'alphanumeric'}
          secureTextEntry={pin}
          autoFocus={autoFocus}
          focusColor={colors.success}
          hideStick
          theme={look}
          textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.2 }}
          textInputProps={{
            'aria-label': frame.label,
            autoCapitalize: 'characters',
            autoCorrect: false,
            maxLength: undefined,
            value,
            onChangeText: change,
            onSubmitEditing: onSubmit,
          }}
        />
      </View>
    </FieldFrame>
  );
}
