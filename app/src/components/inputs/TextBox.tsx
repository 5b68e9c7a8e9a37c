import { type ReactElement, type ReactNode, type Ref, use, useId, useState } from 'react';
import { type TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS, SIZE, SPACE } from '../../themes/theme';
import { type Glyph, Icon } from '../icons/Icon';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { InputProps } from './model';
import { TextInputContext } from './text-input-context';
import { INPUT_TEXT_SIZE } from './text-size';

export interface TextBoxProps
  extends
    InputProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'style'> {
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  optional,
  hideLabel,
  icon,
  trailing,
  onChange,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const { colors, fonts, rtl } = useTheme();
  const { Input } = use(TextInputContext);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const look: TextStyle = {
    borderRadius: RADIUS.card,
    color: input.readOnly ? colors.muted : colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: INPUT_TEXT_SIZE,
    minHeight: input.multiline ? 2 * SIZE.touch : SIZE.control - 2,
    minWidth: 0,
    padding: SPACE.md,
    textAlign: rtl ? 'right' : 'left',
    textAlignVertical: input.multiline ? 'top' : 'center',
  };
  const leave: TextInputProps['onBlur'] = event => {
    setFocused(false);
    onBlur?.(event);
  };
  return (
    <FieldFrame {...{ label, hint, error, optional, hideLabel, noteId }}>
      <FieldBox focused={focused} invalid={!!error}>
        {icon && (
          <View style={{ paddingStart: SPACE.md }}>
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <Input
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.success}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={look}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}
