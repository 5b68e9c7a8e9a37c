import {
  createSchedule,
  hoursInput,
  type ScheduleDetail,
  scheduleEdit,
  type ScheduleEdit,
  updateSchedule,
} from '@paband/core/api/schedules';
import type { WeekPlan } from '@paband/core/schedules/model';
import { localDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Form } from '../../../components/forms/Form';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Segmented } from '../../../components/inputs/Segmented';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { type SchemaForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatDate } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { SideBySide } from '../SideBySide';
import { HoursFields } from './HoursFields';
import { kindOf, SHIFT_KINDS, type ShiftKind, TYPICAL_HOURS } from './shift-kinds';
import { WeekdayFields } from './WeekdayFields';
import { WeekPicture } from './WeekPicture';

type PlanForm = SchemaForm<ScheduleEdit>;

const NEW_SCHEDULE = {
  name: '',
  weekdays: [1, 2, 3, 4, 5, 6],
  ...TYPICAL_HOURS.day,
  graceMin: 10,
  overrides: [],
};

function LiveWeek({ form }: { form: PlanForm }): ReactElement {
  const { t } = useTranslation('schedules');
  const { weekdays = [], overrides, ...usual } = useWatch({ control: form.control });
  const plan = { ...usual, weekdays, overrides: overrides ?? [] };
  const drawable = [plan, ...plan.overrides].every(hours => hoursInput.isValidSync(hours));
  return drawable ? (
    <WeekPicture plan={plan as WeekPlan} />
  ) : (
    <Banner tone="muted" message={t('form.pictureWaits')} />
  );
}

function KindPicker({ form }: { form: PlanForm }): ReactElement {
  const { t } = useTranslation('schedules');
  const [start, end, gap] = useWatch({ control: form.control, name: ['start', 'end', 'gap'] });
  const kind = kindOf({ start, end, gap });

  function choose(next: ShiftKind): void {
    if (next === kind) return;
    for (const field of ['start', 'end', 'gap', 'breakMin'] as const) {
      form.setValue(field, TYPICAL_HOURS[next][field]);
    }
  }

  return (
    <>
      <Segmented
        label={t('form.kind')}
        options={SHIFT_KINDS.map(value => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={choose}
      />
      {kind === 'fullDay' && <Banner message={t('form.fullDayHint')} />}
    </>
  );
}

function EffectiveFrom({
  form,
  schedule,
}: {
  form: PlanForm;
  schedule: ScheduleDetail;
}): ReactElement {
  const { t } = useTranslation('schedules');
  const today = localDate(Date.now());
  const from = useWatch({ control: form.control, name: 'from' }) ?? today;
  const later = schedule.versions.slice(1).find(version => version.from > from);
  return (
    <>
      <DateTimeField
        form={form}
        name="from"
        mode="date"
        label={t('form.from')}
        hint={t('form.fromHint')}
      />
      {from < today && (
        <Banner tone="warning" message={t('pastWarning', { date: formatDate(from) })} />
      )}
      {later && (
        <Banner tone="warning" message={t('form.laterEdit', { date: formatDate(later.from) })} />
      )}
    </>
  );
}

export function ScheduleForm({ schedule }: { schedule?: ScheduleDetail }): ReactElement {
  const { t } = useTranslation('schedules');
  const create = useApiMutation(createSchedule);
  const update = useApiMutation(updateSchedule);
  const form = useSchemaForm(
    scheduleEdit,
    schedule
      ? { ...scheduleEdit.cast(schedule, { stripUnknown: true }), from: localDate(Date.now()) }
      : NEW_SCHEDULE,
    async body => {
      if (schedule) await update.mutateAsync({ params: { id: schedule.id }, body });
      else await create.mutateAsync({ body });
      toast.success(t('form.saved'));
      go.back();
    },
  );
  return (
    <SideBySide aside={<LiveWeek form={form} />}>
      {inlineAside => (
        <Form form={form}>
          <TextField
            form={form}
            name="name"
            label={t('form.name')}
            placeholder={t('form.nameExample')}
          />
          {!schedule && <KindPicker form={form} />}
          <HoursFields form={form} at="" />
          <NumberField
            form={form}
            name="graceMin"
            label={t('form.grace')}
            unit={t('form.minutes')}
            hint={t('form.graceHint')}
          />
          <WeekdayFields form={form} />
          {inlineAside}
          {schedule && <EffectiveFrom form={form} schedule={schedule} />}
        </Form>
      )}
    </SideBySide>
  );
}
