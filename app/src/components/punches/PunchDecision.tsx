import type { Punch } from '@paband/core/api/punches';
import { voidPunch } from '@paband/core/api/review';
import { isTurnedDown } from '@paband/core/attendance/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Button } from '../buttons/Button';
import { toast } from '../feedback/toast';
import { Grid } from '../layout/Grid';
import { Stack } from '../layout/Stack';
import { askReason } from '../modals/ask';
import { Text } from '../texts/Text';
import { isPlausible } from './amendment-form';
import { isAcceptable, useAcceptance } from './useAcceptance';

interface Props {
  punch: Punch;
  onRetime: () => void;
  onDecided: () => void;
}

function stakeOf(punch: Punch): 'locked' | 'misdated' | 'rejected' | 'counts' {
  if (punch.reason === 'period_locked') return 'locked';
  if (!isPlausible(punch)) return 'misdated';
  return isTurnedDown(punch) ? 'rejected' : 'counts';
}

export function PunchDecision({ punch, onRetime, onDecided }: Props): ReactElement {
  const { t } = useTranslation('review');
  const { accept, accepting } = useAcceptance(onDecided);
  const annul = useApiMutation(voidPunch);
  const stake = stakeOf(punch);

  async function askToVoid(): Promise<void> {
    const reviewNote = await askReason({
      title: t('decide.voidTitle'),
      message: t('decide.voidMessage', { name: punch.employeeName }),
      confirmLabel: t('decide.voidConfirm'),
      danger: true,
    });
    if (!reviewNote) return;
    await annul.mutateAsync({ params: { id: punch.id }, body: { reviewNote } });
    toast.success(t('decide.voided'));
    onDecided();
  }

  return (
    <Stack gap="md">
      {punch.review === 'needed' && <Text color="muted">{t(`decide.stake.${stake}`)}</Text>}
      {isAcceptable(punch) && (
        <Button
          compact
          label={t('decide.accept')}
          loading={accepting}
          onPress={() => accept([punch])}
        />
      )}
      <Grid minWidth={150}>
        {stake !== 'locked' && (
          <Button
            compact
            variant={stake === 'misdated' ? 'primary' : 'secondary'}
            label={t('decide.retime')}
            onPress={onRetime}
          />
        )}
        <Button
          compact
          variant="danger"
          label={t('decide.void')}
          loading={annul.isPending}
          onPress={() => askToVoid().catch(toast.failure)}
        />
      </Grid>
    </Stack>
  );
}
