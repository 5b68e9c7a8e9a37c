import { confirmDay } from '@paband/core/api/review';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/layout/Stack';
import { KeyValue } from '../../components/lists/KeyValue';
import { useApiMutation } from '../../hooks/useApiMutation';
import { go } from '../../navigation/go';
import { shiftText } from './day-words';
import { DayChips } from './DayChips';
import { DayForm } from './DayForm';
import { DayRecords } from './DayRecords';
import { DayTotals } from './DayTotals';

type Props = ComponentProps<typeof DayForm> & ComponentProps<typeof DayRecords>;

function Decisions({ employeeId, day, onDone }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { mutateAsync, isPending } = useApiMutation(confirmDay);

  async function confirm(): Promise<void> {
    await mutateAsync({ body: { employeeId, date: day.date } });
    toast.success(t('check.confirmed'));
    onDone();
  }

  function openInbox(): void {
    onDone();
    go.to('Corrections', { employeeId });
  }

  return (
    <>
      {day.corrections.some(({ status }) => status === 'pending') && (
        <Button compact label={t('check.answerRequest')} onPress={openInbox} />
      )}
      {day.confirmed === false && !day.locked && (
        <Button
          compact
          variant="secondary"
          label={t('check.confirm')}
          loading={isPending}
          onPress={() => confirm().catch(toast.failure)}
        />
      )}
    </>
  );
}

/** One day in a sheet: its figures, its punches, and the form that corrects it. */
export function DayView(props: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { day, decides } = props;
  const { punches, corrections, ...figures } = day;
  return (
    <>
      <DayChips checks={decides} day={figures} />
      <Stack gap="xs">
        {day.dueMin > 0 && <KeyValue label={t('day.shift')} value={shiftText(day)} />}
        <DayTotals day={day} />
      </Stack>
      {day.status === 'incomplete' && !day.locked && (
        <Banner tone="warning" message={t('day.countsAsZero')} />
      )}
      {punches.length + corrections.length > 0 && (
        <Card padding="none">
          <DayRecords {...props} />
        </Card>
      )}
      {decides && <Decisions {...props} />}
      {day.locked ? (
        <Banner icon={Lock} title={t('locked.title')} message={t('locked.message')} />
      ) : (
        <DayForm {...props} />
      )}
    </>
  );
}
