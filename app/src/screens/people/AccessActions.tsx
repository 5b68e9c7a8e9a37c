import { type Employee, inviteEmployee } from '@paband/core/api/employees';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { toast } from '../../components/feedback/toast';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { confirm } from '../../components/modals/ask';
import { Dialog } from '../../components/modals/Dialog';
import { Sheet } from '../../components/modals/Sheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { DeactivateForm } from './DeactivateForm';
import { InviteCode } from './InviteCode';
import { ReactivateForm } from './ReactivateForm';

function NewInviteRow({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { id, name, inviteAccepted } = employee;
  const invite = useApiMutation(inviteEmployee);

  async function askToInvite(): Promise<void> {
    const agreed = await confirm({
      title: t('invite.new'),
      message: t('invite.newMessage', { name }),
      confirmLabel: t('invite.newConfirm'),
    });
    if (agreed) await invite.mutateAsync({ params: { id } });
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t('invite.new')}
        subtitle={t(inviteAccepted ? 'invite.forgotten' : 'invite.waiting')}
        onPress={() => void askToInvite().catch(toast.failure)}
      />
      {invite.data && (
        <Dialog open title={t('invite.new')} onClose={invite.reset}>
          <InviteCode name={name} code={invite.data.inviteCode} />
          <Button compact label={t('common:action.done')} onPress={invite.reset} />
        </Dialog>
      )}
    </>
  );
}

export function AccessActions({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation('people');
  const [asking, setAsking] = useState<'deactivate' | 'reactivate'>();
  const close = (): void => setAsking(undefined);
  const { name, status } = employee;
  return (
    <Section title={t('detail.access')}>
      {status === 'active' ? (
        <ListCard>
          <NewInviteRow employee={employee} />
          <ListRow
            danger
            icon={UserX}
            title={t('deactivate.action')}
            onPress={() => setAsking('deactivate')}
          />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            icon={UserCheck}
            title={t('reactivate.action')}
            onPress={() => setAsking('reactivate')}
          />
        </ListCard>
      )}
      <Sheet open={asking === 'deactivate'} title={t('deactivate.title', { name })} onClose={close}>
        <DeactivateForm employee={employee} onDone={close} />
      </Sheet>
      <Sheet open={asking === 'reactivate'} title={t('reactivate.title', { name })} onClose={close}>
        <ReactivateForm employee={employee} onDone={close} />
      </Sheet>
    </Section>
  );
}
