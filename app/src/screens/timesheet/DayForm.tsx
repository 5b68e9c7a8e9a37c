import { enterPunch } from '@paband/core/api/corrections';
import type { Punch } from '@paband/core/api/punches';
import type { TimesheetDay } from '@paband/core/api/timesheet';
import { isTurnedDown } from '@paband/core/attendance/review';
import { missingAfter } from '@paband/core/attendance/suggestion';
import { PUNCH_TYPES, type PunchType } from '@paband/core/attendance/vocabulary';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { Section } from '../../components/layout/Section';
import type { Aim, Amendment } from '../../components/punches/amendment-form';
import { AmendmentForm } from '../../components/punches/AmendmentForm';
import { timeOnDay } from '../../components/punches/words';
import { useApiMutation } from '../../hooks/useApiMutation';
import { submitCorrection } from '../../services/punching/submit-correction';

const ANOTHER = 'another';

interface Props {
  employeeId: string;
  day: TimesheetDay;
  decides: boolean;
  onDone: () => void;
}

function missingFrom({ punches }: TimesheetDay): PunchType | null {
  return missingAfter(punches.filter(({ syncState }) => syncState !== 'rejected').at(-1)?.type);
}

function replaceable({ punches }: TimesheetDay, type: PunchType): Punch[] {
  return punches.filter(
    punch => punch.type === type && (punch.syncState === 'synced' || isTurnedDown(punch)),
  );
}

/** A punch that the day lacks is added, in place of a rejected try. Any other is moved. */
function aimAt(day: TimesheetDay, type: PunchType): Aim {
  const others = replaceable(day, type);
  if (type === missingFrom(day)) return { type, replaced: others.filter(isTurnedDown).at(-1) };
  const counted = others.filter(punch => !isTurnedDown(punch));
  return { type, replaced: counted.at(type === 'in' ? 0 : -1) };
}

/** A manager's entry counts at once. An employee's is a request, which waits for signal if it must. */
export function DayForm({ employeeId, day, decides, onDone }: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'clock', 'common']);
  const enter = useApiMutation(enterPunch);
  const [aim, setAim] = useState(() => aimAt(day, missingFrom(day) ?? 'in'));
  const others = replaceable(day, aim.type);
  const { date } = day;

  async function save(amendment: Amendment): Promise<void> {
    if (decides) {
      await enter.mutateAsync({ body: { ...amendment, employeeId, date } });
      toast.success(t('form.entered'));
    } else {
      const { type, at, ...rest } = amendment;
      const outcome = await submitCorrection({
        ...rest,
        date,
        requestedType: type,
        requestedAt: at,
      });
      toast.success(t('clock:request.done'), t(`clock:request.${outcome}`));
    }
    onDone();
  }

  return (
    <Section title={t(decides ? 'form.enterTitle' : 'form.requestTitle')}>
      <AmendmentForm
        aim={{ ...aim, day }}
        submitLabel={t(decides ? 'form.enter' : 'form.request')}
        onSubmit={save}
      >
        <ChoiceChips
          hideLabel
          label={t('form.type')}
          options={PUNCH_TYPES.map(type => ({ value: type, label: t(`common:punchType.${type}`) }))}
          value={[aim.type]}
          onChange={([type]) => type && setAim(aimAt(day, type))}
        />
        {others.length > 0 && (
          <ChoiceChips
            label={t('form.change')}
            options={[
              ...others.map(({ id, at }) => ({
                value: id,
                label: t('form.replace', { time: timeOnDay(at, date) }),
              })),
              { value: ANOTHER, label: t('form.another') },
            ]}
            value={[aim.replaced?.id ?? ANOTHER]}
            onChange={([id]) => setAim({ ...aim, replaced: others.find(punch => punch.id === id) })}
          />
        )}
      </AmendmentForm>
    </Section>
  );
}
