import {
  approveCorrection,
  type Correction,
  previewCorrection,
  rejectCorrection,
} from '@paband/core/api/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { QueryView } from '../../components/feedback/QueryView';
import { toast } from '../../components/feedback/toast';
import { Grid } from '../../components/layout/Grid';
import { Stack } from '../../components/layout/Stack';
import { askReason } from '../../components/modals/ask';
import { useMayDecide } from '../../components/punches/useMayDecide';
import { requestedPunches } from '../../components/punches/words';
import { Text } from '../../components/texts/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDateTimeAt, formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';
import { REQUEST_STATUS_TONES } from '../../themes/tones';
import { BeforeAndAfter } from './BeforeAndAfter';

interface Props {
  request: Correction;
  onDone: () => void;
}

function Answers({ request, approvable, onDone }: Props & { approvable: boolean }): ReactElement {
  const { t } = useTranslation('review');
  const approval = useApiMutation(approveCorrection);
  const rejection = useApiMutation(rejectCorrection);
  const params = { id: request.id };

  async function approve(): Promise<void> {
    await approval.mutateAsync({ params, body: {} });
    toast.success(t('inbox.approved'));
    onDone();
  }

  async function askToReject(): Promise<void> {
    const reviewNote = await askReason({
      title: t('inbox.rejectTitle'),
      message: t('inbox.rejectMessage', { name: request.employeeName }),
      confirmLabel: t('inbox.rejectConfirm'),
      danger: true,
    });
    if (!reviewNote) return;
    await rejection.mutateAsync({ params, body: { reviewNote } });
    toast.success(t('inbox.rejected'));
    onDone();
  }

  return (
    <Grid minWidth={120}>
      {approvable && (
        <Button
          compact
          label={t('inbox.approve')}
          loading={approval.isPending}
          onPress={() => approve().catch(toast.failure)}
        />
      )}
      <Button
        compact
        variant="danger"
        label={t('inbox.reject')}
        loading={rejection.isPending}
        onPress={() => askToReject().catch(toast.failure)}
      />
    </Grid>
  );
}

function Pending(props: Props): ReactElement {
  const { t } = useTranslation('review');
  const decides = useMayDecide(props.request.employeeId);
  const query = useApiQuery(previewCorrection, { params: { id: props.request.id } });
  return (
    <QueryView query={query}>
      {preview => (
        <>
          <BeforeAndAfter {...preview} />
          {decides ? (
            <Answers {...props} approvable={!!preview.after} />
          ) : (
            <Banner message={t('inbox.own')} />
          )}
        </>
      )}
    </QueryView>
  );
}

export function RequestView(props: Props): ReactElement {
  const { t } = useTranslation(['review', 'timesheet']);
  const { employeeId, date, reason, status, createdAt, reviewedAt, reviewNote } = props.request;

  function openDay(): void {
    props.onDone();
    go.to('EmployeeTimesheet', { id: employeeId, date });
  }

  return (
    <>
      <Stack gap="xs">
        <Text color="muted">{formatDay(date)}</Text>
        <Text variant="heading">{requestedPunches(props.request)}</Text>
        <Text>{reason}</Text>
        <Text variant="caption" color="muted">
          {t('inbox.askedAt', { when: formatDateTimeAt(createdAt) })}
        </Text>
      </Stack>
      {reviewedAt ? (
        <Banner
          tone={REQUEST_STATUS_TONES[status]}
          title={t(`timesheet:request.${status}`)}
          message={[reviewNote, formatDateTimeAt(reviewedAt)].filter(Boolean).join('\n')}
        />
      ) : (
        <Pending {...props} />
      )}
      <Button variant="link" label={t('sheet.openDay')} onPress={openDay} />
    </>
  );
}
