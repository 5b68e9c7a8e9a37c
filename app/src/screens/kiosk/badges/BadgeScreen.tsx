import { issueBadge } from '@paband/core/api/badges';
import { type Employee, getEmployee } from '@paband/core/api/employees';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loading } from '../../../components/feedback/Loading';
import { QueryView } from '../../../components/feedback/QueryView';
import { toast } from '../../../components/feedback/toast';
import { Page } from '../../../components/layout/Page';
import { confirm } from '../../../components/modals/ask';
import { Text } from '../../../components/texts/Text';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { BadgeCard } from './BadgeCard';
import { useBadgeSheet } from './useBadgeSheet';

function EmployeeBadge({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation('kiosk');
  const { id, name, code, status, verify } = employee;
  const issuing = useApiMutation(issueBadge);
  const sheet = useBadgeSheet();
  const qrToken = issuing.data?.qrToken ?? employee.qrToken;

  function issue(): void {
    issuing
      .mutateAsync({ params: { id } })
      .then(() => toast.success(t('badge.issued')), toast.failure);
  }

  async function regenerate(): Promise<void> {
    const agreed = await confirm({
      title: t('badge.regenerateTitle'),
      message: t('badge.regenerateMessage', { name }),
      confirmLabel: t('badge.regenerateConfirm'),
      danger: true,
    });
    if (agreed) issue();
  }

  if (status === 'inactive') {
    return (
      <EmptyState
        icon={QrCode}
        tone="muted"
        title={t('answer.notValid')}
        message={t('badge.inactive', { name })}
      />
    );
  }
  if (issuing.isPending) return <Loading />;
  if (!qrToken) {
    return (
      <EmptyState
        icon={QrCode}
        title={t('badge.noneTitle')}
        message={t('badge.none', { name })}
        action={{ label: t('badge.issue'), onPress: issue }}
      />
    );
  }
  return (
    <>
      <BadgeCard name={name} code={code} qrToken={qrToken} />
      <Button
        variant="secondary"
        icon={Printer}
        label={t('print.submit')}
        loading={sheet.saving}
        onPress={() => void sheet.save([id]).catch(toast.failure)}
      />
      <Button
        variant="danger"
        icon={RotateCw}
        label={t('badge.regenerate')}
        onPress={() => void regenerate()}
      />
      {verify === 'none' && (
        <Text color="muted" align="center">
          {t('badge.unverified')}
        </Text>
      )}
    </>
  );
}

export function BadgeScreen({ id }: { id: string }): ReactElement {
  const query = useApiQuery(getEmployee, { params: { id } });
  return (
    <Page width="narrow">
      <QueryView query={query}>{employee => <EmployeeBadge employee={employee} />}</QueryView>
    </Page>
  );
}
