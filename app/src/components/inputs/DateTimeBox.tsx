import { instantAt, localDate, localTime, TIME_ZONE } from '@paband/core/time/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDate, formatTime } from '../../i18n/format';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Dialog } from '../modals/Dialog';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { DateTimeProps } from './model';
import { PickedValue } from './PickedValue';

const MODES = {
  date: {
    icon: Calendar,
    format: formatDate,
    read: localDate,
    instantOf: (date: string) => instantAt(date, '12:00'),
  },
  time: {
    icon: Clock,
    format: formatTime,
    read: localTime,
    instantOf: (time: string) => instantAt(localDate(Date.now()), time),
  },
};

export function DateTimeBox({
  mode,
  value,
  onChange,
  min,
  max,
  ...frame
}: DateTimeProps): ReactElement {
  const { t } = useTranslation();
  const [wheel, setWheel] = useState<Date>();
  const { icon, format, read, instantOf } = MODES[mode];
  const text = value ? format(value) : undefined;
  const dateOf = (given?: string | null): Date | undefined =>
    given ? new Date(instantOf(given)) : undefined;
  const settings = {
    mode,
    timeZoneName: TIME_ZONE,
    minimumDate: dateOf(min),
    maximumDate: dateOf(max),
  };

  function pick(date: Date): void {
    setWheel(undefined);
    onChange(read(date.getTime()));
  }

  function open(): void {
    const start = dateOf(value) ?? new Date();
    if (Platform.OS === 'ios') setWheel(start);
    else
      DateTimePickerAndroid.open({
        ...settings,
        value: start,
        onValueChange: (_, date) => pick(date),
      });
  }

  return (
    <FieldFrame {...frame}>
      <FieldBox invalid={!!frame.error}>
        <Touchable
          aria-label={frame.label}
          aria-valuetext={text}
          onPress={open}
          style={{ flex: 1, flexDirection: 'row' }}
        >
          <PickedValue text={text} icon={icon} />
        </Touchable>
        {frame.optional && !!value && (
          <IconButton
            icon={X}
            color="muted"
            label={t('action.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </FieldBox>
      {wheel && (
        <Dialog open title={frame.label} onClose={() => setWheel(undefined)}>
          <DateTimePicker
            {...settings}
            display="spinner"
            value={wheel}
            onValueChange={(_, date) => setWheel(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button compact label={t('action.done')} onPress={() => pick(wheel)} />
        </Dialog>
      )}
    </FieldFrame>
  );
}
