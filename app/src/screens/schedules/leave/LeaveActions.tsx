import {
  approveLeave,
  cancelLeave,
  type Leave,
  rejectLeave,
  withdrawLeave,
} from '@paband/core/api/leaves';
import { type LocalDate, localDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/layout/Row';
import { Share } from '../../../components/layout/Share';
import { askReason, confirm } from '../../../components/modals/ask';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { formatDateRange } from '../../../i18n/format';

interface Props {
  leave: Leave;
}

function report(change: Promise<unknown>, done: string): void {
  change.then(() => toast.success(done), toast.failure);
}

function Decide({ leave }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const approve = useApiMutation(approveLeave);
  const reject = useApiMutation(rejectLeave);
  const busy = approve.isPending || reject.isPending;
  const params = { id: leave.id };

  async function askToReject(): Promise<void> {
    const reviewNote = await askReason({
      title: t('leave.rejectTitle'),
      message: t('leave.reasonShown', { name: leave.employeeName }),
      confirmLabel: t('leave.reject'),
      danger: true,
    });
    if (reviewNote)
      report(reject.mutateAsync({ params, body: { reviewNote } }), t('leave.rejected'));
  }

  return (
    <Row wrap>
      {[leave.paid, !leave.paid].map((paid, i) => (
        <Share key={String(paid)}>
          <Button
            compact
            variant={i === 0 ? 'primary' : 'secondary'}
            label={t(paid ? 'leave.approvePaid' : 'leave.approveUnpaid')}
            disabled={busy}
            onPress={() =>
              report(approve.mutateAsync({ params, body: { paid } }), t('leave.approved'))
            }
          />
        </Share>
      ))}
      <Share>
        <Button
          compact
          variant="danger"
          label={t('leave.reject')}
          disabled={busy}
          onPress={askToReject}
        />
      </Share>
    </Row>
  );
}

function Cancel({ leave }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const cancel = useApiMutation(cancelLeave);
  const today = localDate(Date.now());

  async function askToCancel(from: LocalDate): Promise<void> {
    const reviewNote = await askReason({
      title: t('leave.cancelTitle', { dates: formatDateRange({ from, to: leave.to }) }),
      message: t('leave.reasonShown', { name: leave.employeeName }),
      confirmLabel: t('leave.cancel'),
      cancelLabel: t('leave.keep'),
      danger: true,
    });
    if (!reviewNote) return;
    report(
      cancel.mutateAsync({ params: { id: leave.id }, body: { from, reviewNote } }),
      t('leave.cancelled'),
    );
  }

  return (
    <Row wrap>
      {leave.from < today && today <= leave.to && (
        <Button
          compact
          variant="secondary"
          label={t('leave.backToday')}
          disabled={cancel.isPending}
          onPress={() => askToCancel(today)}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t('leave.cancel')}
        disabled={cancel.isPending}
        onPress={() => askToCancel(leave.from)}
      />
    </Row>
  );
}

function Withdraw({ leave }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const withdraw = useApiMutation(withdrawLeave);

  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('leave.withdrawTitle'),
      message: formatDateRange(leave),
      confirmLabel: t('leave.withdraw'),
      cancelLabel: t('leave.keep'),
      danger: true,
    });
    if (agreed) report(withdraw.mutateAsync({ params: { id: leave.id } }), t('leave.withdrawn'));
  }

  return (
    <Row>
      <Button
        compact
        variant="secondary"
        label={t('leave.withdraw')}
        loading={withdraw.isPending}
        onPress={askToWithdraw}
      />
    </Row>
  );
}

/** What can still be done with leave, by whoever decides on it or by the person it belongs to. */
export function LeaveActions({ leave, own }: Props & { own: boolean }): ReactElement | null {
  if (leave.status === 'pending')
    return own ? <Withdraw leave={leave} /> : <Decide leave={leave} />;
  return leave.status === 'approved' && !own ? <Cancel leave={leave} /> : null;
}
