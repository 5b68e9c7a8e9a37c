import Calendar from 'lucide-react-native/icons/calendar';
import { type CSSProperties, type ReactElement, useId, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { formatDate } from '../../i18n/format';
import { RADIUS, SIZE, SPACE } from '../../themes/theme';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { DateTimeProps } from './model';
import { PickedValue } from './PickedValue';
import { INPUT_TEXT_SIZE } from './text-size';

// Without a last date a browser takes six digits for the year.
const LAST_DATE = '9999-12-31';
const HALF_TYPED_YEAR = /^0\d{3}-/;

// A browser set to American English writes 7 January as 01/07, which in Pakistan reads as 1 July.
const IN_WORDS: ViewStyle = {
  borderRadius: RADIUS.card,
  inset: 0,
  pointerEvents: 'none',
  position: 'absolute',
};

export function DateTimeBox({
  mode,
  value,
  onChange,
  min,
  max,
  ...frame
}: DateTimeProps): ReactElement {
  const { colors, fonts, rtl } = useTheme();
  const noteId = useId();
  // What is being typed, which is no date until it is finished.
  const [draft, setDraft] = useState<string>();
  const look: CSSProperties = {
    background: 'none',
    border: 0,
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: INPUT_TEXT_SIZE,
    height: SIZE.control - 2,
    minWidth: 0,
    paddingBlock: 0,
    paddingInline: `${SPACE.md}px ${SPACE.xs}px`,
    textAlign: rtl ? 'right' : 'left',
  };

  function change(typed: string): void {
    setDraft(typed);
    onChange(typed === '' || HALF_TYPED_YEAR.test(typed) ? null : typed);
  }

  return (
    <FieldFrame {...frame} noteId={noteId}>
      <FieldBox focused={draft !== undefined} invalid={!!frame.error}>
        <input
          type={mode}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          aria-describedby={frame.error || frame.hint ? noteId : undefined}
          value={draft ?? value ?? ''}
          min={min}
          max={max ?? (mode === 'date' ? LAST_DATE : undefined)}
          onChange={event => change(event.target.value)}
          onFocus={() => setDraft(value ?? '')}
          onBlur={() => setDraft(undefined)}
          onClick={event => mode === 'date' && event.currentTarget.showPicker()}
          style={look}
        />
        {mode === 'date' && draft === undefined && (
          <View style={[IN_WORDS, { backgroundColor: colors.field }]}>
            <PickedValue text={value ? formatDate(value) : undefined} icon={Calendar} />
          </View>
        )}
      </FieldBox>
    </FieldFrame>
  );
}
