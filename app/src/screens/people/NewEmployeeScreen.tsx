import { createEmployee } from '@paband/core/api/employees';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Form } from '../../components/forms/Form';
import { Page } from '../../components/layout/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { go } from '../../navigation/go';
import type { ApiAnswer } from '../../services/api/client';
import { ClockingActions } from './ClockingActions';
import { blankValues, employeeForm, inputOf } from './employee-form';
import { EmployeeFields } from './EmployeeFields';
import { InviteCode } from './InviteCode';
import type { Workplace } from './useWorkplace';
import { WorkplaceGate } from './WorkplaceGate';

type Added = ApiAnswer<typeof createEmployee>;

function NewEmployeeForm({
  workplace,
  onAdded,
}: {
  workplace: Workplace;
  onAdded: (added: Added) => void;
}): ReactElement {
  const create = useApiMutation(createEmployee);
  const form = useSchemaForm(employeeForm, blankValues(workplace), async values =>
    onAdded(await create.mutateAsync({ body: inputOf(values) })),
  );
  return (
    <Form form={form}>
      <EmployeeFields form={form} workplace={workplace} />
    </Form>
  );
}

export function NewEmployeeScreen(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [added, setAdded] = useState<Added>();
  if (!added) {
    return (
      <Page>
        <WorkplaceGate>
          {workplace => <NewEmployeeForm workplace={workplace} onAdded={setAdded} />}
        </WorkplaceGate>
      </Page>
    );
  }
  return (
    <Page key={added.id} title={t('invite.added', { name: added.name })}>
      {added.inviteCode !== null && <InviteCode name={added.name} code={added.inviteCode} />}
      <ClockingActions employee={added} />
      <Button label={t('common:action.done')} onPress={() => go.to('Employees')} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('invite.addAnother')}
        onPress={() => setAdded(undefined)}
      />
    </Page>
  );
}
