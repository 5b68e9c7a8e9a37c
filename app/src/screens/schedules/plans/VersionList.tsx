import { type ScheduleDetail, undoScheduleVersion } from '@paband/core/api/schedules';
import { summarizeWeek } from '@paband/core/schedules/hours';
import { versionOn } from '@paband/core/schedules/versions';
import { type LocalDate, localDate } from '@paband/core/time/dates';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip } from '../../../components/cards/Chip';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { confirm } from '../../../components/modals/ask';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { formatDate, formatDuration } from '../../../i18n/format';
import { planText } from '../words';

export function VersionList({ schedule }: { schedule: ScheduleDetail }): ReactElement {
  const { t } = useTranslation('schedules');
  const undo = useApiMutation(undoScheduleVersion);
  const inForce = versionOn(schedule.versions, localDate(Date.now()));

  async function askToUndo(from: LocalDate): Promise<void> {
    const question = {
      title: t('undo.editTitle'),
      message: t('undo.message'),
      confirmLabel: t('undo.confirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await undo.mutateAsync({ params: { id: schedule.id, from } });
    toast.success(t('undo.done'));
  }

  const rows = schedule.versions.map((version, i) => {
    const title =
      i === 0 ? t('detail.firstVersion') : t('fromDate', { date: formatDate(version.from) });
    return (
      <ListRow
        key={version.from}
        title={title}
        subtitle={`${planText(version)} · ${formatDuration(summarizeWeek(version).totalMin)}`}
        trailing={
          <Row gap="none">
            {version === inForce && <Chip tone="success" label={t('day.today')} />}
            {i > 0 && (
              <IconButton
                icon={Undo2}
                label={t('undo.named', { name: schedule.name, dates: title })}
                onPress={() => askToUndo(version.from).catch(toast.failure)}
              />
            )}
          </Row>
        }
      />
    );
  });
  return (
    <Section title={t('detail.versions')}>
      <ListCard>{rows.reverse()}</ListCard>
    </Section>
  );
}
