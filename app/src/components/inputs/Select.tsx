import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Dialog } from '../modals/Dialog';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { SelectProps } from './model';
import { PickedValue } from './PickedValue';
import { INPUT_TEXT_SIZE } from './text-size';

// On iOS the picker is a wheel, shown in a dialog. Elsewhere it lies unseen over our own face.
const IS_WHEEL = Platform.OS === 'ios';

const styles = StyleSheet.create({
  unseen: {
    fontSize: INPUT_TEXT_SIZE,
    height: '100%',
    opacity: 0,
    position: 'absolute',
    width: '100%',
  },
  opener: { flex: 1, flexDirection: 'row' },
});

export function Select<Value extends string>({
  value,
  onChange,
  options,
  emptyLabel,
  ...frame
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [active, setActive] = useState(false);
  const chosen = options.find(option => option.value === value);
  const text = chosen?.label ?? emptyLabel;
  const face = <PickedValue text={text} icon={ChevronDown} />;
  const picker = (
    <Picker<Value | ''>
      aria-label={frame.label}
      aria-invalid={!!frame.error}
      accessibilityLabel={frame.label}
      prompt={frame.label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={picked => onChange(picked === '' ? null : picked)}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      itemStyle={{ color: colors.text }}
      style={!IS_WHEEL && [styles.unseen, { backgroundColor: colors.field, color: colors.text }]}
    >
      {(!!emptyLabel || !chosen || IS_WHEEL) && (
        <Picker.Item value="" label={emptyLabel ?? t('form.choose')} />
      )}
      {options.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  return (
    <FieldFrame {...frame}>
      <FieldBox focused={active} invalid={!!frame.error}>
        {IS_WHEEL ? (
          <Touchable
            aria-label={frame.label}
            aria-valuetext={text}
            onPress={() => setActive(true)}
            style={styles.opener}
          >
            {face}
          </Touchable>
        ) : (
          <>
            {face}
            {picker}
          </>
        )}
      </FieldBox>
      <Dialog open={IS_WHEEL && active} title={frame.label} onClose={() => setActive(false)}>
        {picker}
        <Button compact label={t('action.done')} onPress={() => setActive(false)} />
      </Dialog>
    </FieldFrame>
  );
}
