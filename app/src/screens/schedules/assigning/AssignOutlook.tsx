import {
  assignmentInput,
  type GroupAssignmentInput,
  listAssignments,
} from '@paband/core/api/assignments';
import type { Schedule } from '@paband/core/api/schedules';
import { assignmentsKept } from '@paband/core/schedules/assignments';
import type { Assignment } from '@paband/core/schedules/model';
import { localDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { formatDate } from '../../../i18n/format';
import { assignmentDates, assignmentText } from '../words';
import { AssignPreview } from './AssignPreview';

interface Props {
  form: SchemaForm<GroupAssignmentInput>;
  schedules: readonly Schedule[];
}

/** What the form would do as it stands, and anything about it that could surprise. */
export function AssignOutlook({ form, schedules }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const values = useWatch({ control: form.control });
  const [id = '', ...others] = values.employeeIds ?? [];
  const isOnePerson = id !== '' && others.length === 0;
  const assignments = useApiQuery(listAssignments, { params: { id } }, { enabled: isOnePerson });
  if (!values.from || !assignmentInput.isValidSync(values)) {
    return <Banner tone="muted" message={t('assign.previewWaits')} />;
  }

  const { to = null, scheduleId = null, rotation = null, everyDay } = assignmentInput.cast(values);
  const added: Assignment = { id: 'new', from: values.from, to, scheduleId, rotation, everyDay };
  const held = isOnePerson ? assignments.data?.items : undefined;
  return (
    <Stack gap="md">
      <AssignPreview added={added} held={held} schedules={schedules} />
      {assignmentsKept(held ?? [], added).map(kept => (
        <Banner
          key={kept.id}
          tone="warning"
          message={t('assign.kept', {
            name: assignmentText(kept, schedules),
            dates: assignmentDates(kept),
          })}
        />
      ))}
      {others.length > 0 && (
        <Text color="muted">{t(to ? 'assign.swapsStay' : 'assign.plansStay')}</Text>
      )}
      {added.from < localDate(Date.now()) && (
        <Banner tone="warning" message={t('pastWarning', { date: formatDate(added.from) })} />
      )}
    </Stack>
  );
}
