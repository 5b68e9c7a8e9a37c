import type { Punch } from '@paband/core/api/punches';
import { isFromResetClock } from '@paband/core/attendance/review';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { toIso } from '@paband/core/time/dates';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { toast } from '../../components/feedback/toast';
import { Section } from '../../components/layout/Section';
import { rejectionText } from '../../components/punches/words';
import { Text } from '../../components/texts/Text';
import { errorText, inWords } from '../../i18n/error-text';
import { formatDateTimeAt } from '../../i18n/format';
import { ApiError } from '../../services/api/api-error';
import { trueTimeOf } from '../../services/punching/punch-flow';
import { deviceQueue } from '../../services/queue/device-queue';
import type { CorrectionEntry, QueueEntry } from '../../services/queue/entries';
import { syncNow, useSyncStatus } from '../../services/sync/device-sync';
import type { Tone } from '../../themes/colors';
import { RescueButton } from '../timesheet/RescueButton';
import { DetailRow } from './DetailRow';
import { PUNCH_ICONS } from './punch-icons';
import { refusalText } from './useCorrectionRequest';

/** A kiosk may hold thousands. */
const MOST_SHOWN = 50;

interface ItemProps {
  type: PunchType;
  at: string;
  why: string;
  tone: Tone;
  children?: ReactNode;
}

function dismiss(id: string): void {
  deviceQueue().dismiss(id).catch(toast.failure);
}

function Item({ type, at, why, tone, children }: ItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card stripe={tone} padding="md">
      <DetailRow
        icon={PUNCH_ICONS[type]}
        title={`${t(`punchType.${type}`)} · ${formatDateTimeAt(at)}`}
        detail={why}
      />
      {children}
    </Card>
  );
}

function WaitingItem({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation('clock');
  const saidAbove = useSyncStatus(({ failure }) => failure instanceof ApiError && failure.code);
  if (entry.kind === 'correction') {
    const { requestedType, requestedAt } = entry.request;
    return <Item tone="warning" type={requestedType} at={requestedAt} why={t('pending.request')} />;
  }
  const { punch, trouble, result, name } = entry;
  const ownTrouble = trouble && trouble !== saidAbove;
  const why = ownTrouble ? inWords(trouble) : t(result ? 'pending.unchecked' : 'pending.unsent');
  const at = result?.at ?? toIso(trueTimeOf(entry));
  return <Item tone="warning" type={punch.type} at={at} why={name ? `${name} · ${why}` : why} />;
}

function RejectedItem({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation('clock');
  const { type, at, receivedAt, reason } = punch;
  if (isFromResetClock(Date.parse(at), Date.parse(receivedAt)))
    return <Item tone="danger" type={type} at={at} why={t('pending.wrongDate')} />;
  return (
    <Item tone="danger" type={type} at={at} why={rejectionText(reason)}>
      <RescueButton punch={punch} />
    </Item>
  );
}

function RefusedItem({ id, request, refusal }: CorrectionEntry): ReactElement {
  const { t } = useTranslation('clock');
  const why = t('pending.refused', { reason: refusalText(refusal && new ApiError(refusal)) });
  return (
    <Item tone="danger" type={request.requestedType} at={request.requestedAt} why={why}>
      <Button
        compact
        variant="secondary"
        label={t('pending.dismiss')}
        onPress={() => dismiss(id)}
      />
    </Item>
  );
}

interface Props {
  waiting: QueueEntry[];
  rejected: Punch[];
  refused: CorrectionEntry[];
  unreadable: number;
}

export function PendingList({ waiting, rejected, refused, unreadable }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { sending, failure } = useSyncStatus();
  const turnedDown = rejected.length + refused.length;
  if (waiting.length + turnedDown + unreadable === 0)
    return <EmptyState icon={CircleCheck} title={t('pending.none')} />;

  return (
    <>
      {unreadable > 0 && (
        <Banner tone="warning" message={t('pending.unreadable', { count: unreadable })} />
      )}
      {waiting.length > 0 && (
        <Section title={t('pending.waiting')} hint={t('pending.safe')}>
          {!!failure && <Banner tone="warning" message={errorText(failure)} />}
          <Button
            compact
            icon={RotateCw}
            label={t('pending.send')}
            loading={sending}
            onPress={() => void syncNow()}
          />
          {waiting.slice(0, MOST_SHOWN).map(entry => (
            <WaitingItem key={entry.id} entry={entry} />
          ))}
          {waiting.length > MOST_SHOWN && (
            <Text color="muted" align="center">
              {t('pending.more', { number: waiting.length - MOST_SHOWN })}
            </Text>
          )}
        </Section>
      )}
      {turnedDown > 0 && (
        <Section title={t('pending.rejected')}>
          {rejected.map(punch => (
            <RejectedItem key={punch.id} punch={punch} />
          ))}
          {refused.map(entry => (
            <RefusedItem key={entry.id} {...entry} />
          ))}
        </Section>
      )}
    </>
  );
}
