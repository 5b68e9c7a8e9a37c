import { inviteWaitingEmployees } from '@paband/core/api/employees';
import { MINUTE } from '@paband/core/time/dates';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/modals/ask';
import { useApiMutation } from '../../hooks/useApiMutation';
import { files } from '../../services/files/files';

export function InviteSheetButton({ onReplaced }: { onReplaced?: () => void }): ReactElement {
  const { t } = useTranslation('people');
  const reinvite = useApiMutation(inviteWaitingEmployees);

  async function download(): Promise<void> {
    const agreed = await confirm({
      title: t('invite.sheet'),
      message: t('invite.sheetMessage'),
      confirmLabel: t('invite.sheetConfirm'),
    });
    if (!agreed) return;
    const sheet = await reinvite.mutateAsync({ body: { format: 'xlsx' }, timeoutMs: 2 * MINUTE });
    onReplaced?.();
    await files.save('invite-codes.xlsx', sheet);
  }

  return (
    <Button
      compact
      variant="secondary"
      icon={Download}
      label={t('invite.sheet')}
      loading={reinvite.isPending}
      onPress={() => void download().catch(toast.failure)}
    />
  );
}
