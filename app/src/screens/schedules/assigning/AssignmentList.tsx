import { listAssignments, undoAssignment, undoGroupAssignment } from '@paband/core/api/assignments';
import type { Schedule } from '@paband/core/api/schedules';
import { assignmentOn } from '@paband/core/schedules/assignments';
import type { Assignment } from '@paband/core/schedules/model';
import { dayNumber, localDate } from '@paband/core/time/dates';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip } from '../../../components/cards/Chip';
import { QueryView } from '../../../components/feedback/QueryView';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Dialog } from '../../../components/modals/Dialog';
import { DialogChoice } from '../../../components/modals/DialogChoice';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { assignmentDates, assignmentText } from '../words';

interface Props {
  employee: { id: string; name: string };
  schedules: readonly Schedule[];
  canUndo: boolean;
}

export function AssignmentList({ employee, schedules, canUndo }: Props): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const [undoing, setUndoing] = useState<Assignment>();
  const assignments = useApiQuery(listAssignments, { params: { id: employee.id } });
  const undoForOne = useApiMutation(undoAssignment);
  const undoForAll = useApiMutation(undoGroupAssignment);

  function finish(undone: Promise<unknown>): void {
    setUndoing(undefined);
    undone.then(() => toast.success(t('undo.done')), toast.failure);
  }

  function row(assignment: Assignment, all: Assignment[]): ReactElement {
    const isFirst = assignment === all[0];
    const title = assignmentText(assignment, schedules);
    const dates = isFirst ? t('person.first') : assignmentDates(assignment);
    return (
      <ListRow
        key={assignment.id}
        title={title}
        subtitle={dates}
        trailing={
          <Row gap="none">
            {assignment === assignmentOn(all, localDate(Date.now())) && (
              <Chip tone="success" label={t('day.today')} />
            )}
            {canUndo && !isFirst && (
              <IconButton
                icon={Undo2}
                label={t('undo.named', { name: title, dates })}
                onPress={() => setUndoing(assignment)}
              />
            )}
          </Row>
        }
      />
    );
  }

  return (
    <Section title={t('person.assignments')} hint={t('person.assignmentsHint')}>
      <QueryView query={assignments}>
        {({ items }) => {
          const changes = items.slice(1).sort((a, b) => dayNumber(a.from) - dayNumber(b.from));
          const latestFirst = [...items.slice(0, 1), ...changes].reverse();
          return <ListCard>{latestFirst.map(assignment => row(assignment, items))}</ListCard>;
        }}
      </QueryView>
      {undoing && (
        <Dialog
          open
          title={t('undo.title')}
          message={t('undo.message')}
          onClose={() => setUndoing(undefined)}
        >
          <DialogChoice
            label={t('undo.forOne', { name: employee.name })}
            consequence={t('assign.dated', {
              name: assignmentText(undoing, schedules),
              dates: assignmentDates(undoing),
            })}
            onPress={() =>
              finish(
                undoForOne.mutateAsync({ params: { id: employee.id, assignmentId: undoing.id } }),
              )
            }
          />
          {undoing.shared && (
            <DialogChoice
              label={t('undo.forAll')}
              consequence={t('undo.forAllHint')}
              onPress={() => finish(undoForAll.mutateAsync({ params: { id: undoing.id } }))}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={t('common:action.cancel')}
            onPress={() => setUndoing(undefined)}
          />
        </Dialog>
      )}
    </Section>
  );
}
