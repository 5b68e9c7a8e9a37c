import type { Correction } from '@paband/core/api/corrections';
import type { Punch } from '@paband/core/api/punches';
import type { TimesheetDay } from '@paband/core/api/timesheet';
import { isIdentityInDoubt, isTurnedDown } from '@paband/core/attendance/review';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Chip } from '../../components/cards/Chip';
import { Icon } from '../../components/icons/Icon';
import { Stack } from '../../components/layout/Stack';
import { punchTone } from '../../components/punches/punch-tone';
import { PunchChips } from '../../components/punches/PunchChips';
import { isAcceptable, useAcceptance } from '../../components/punches/useAcceptance';
import { punchOnDay, requestedPunches } from '../../components/punches/words';
import { Text } from '../../components/texts/Text';
import { RADIUS, SIZE, SPACE } from '../../themes/theme';
import { REQUEST_STATUS_TONES } from '../../themes/tones';
import { PUNCH_ICONS } from '../clock/punch-icons';
import { RescueButton } from './RescueButton';

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  action: { paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
  voided: { textDecorationLine: 'line-through' },
});

interface Props {
  day: TimesheetDay;
  /** The viewer decides on this person's punches. Otherwise they are the viewer's own. */
  decides: boolean;
  onOpenPunch: (punch: Punch) => void;
}

function PunchLine({
  punch,
  day,
  onOpenPunch,
}: Omit<Props, 'decides'> & { punch: Punch }): ReactElement {
  const { t } = useTranslation('timesheet');
  const voided = punch.review === 'voided';
  // A correction and the punch that it replaced carry the same reason.
  const replaced = voided && day.punches.some(({ note }) => note === punch.reviewNote);
  const content = (
    <>
      <Icon
        icon={PUNCH_ICONS[punch.type]}
        color={punchTone(punch) === 'danger' ? 'danger' : 'muted'}
      />
      <Stack grow gap="xs">
        <Text variant="label" color={voided ? 'muted' : 'text'} style={voided && styles.voided}>
          {punchOnDay(punch, punch.workDay)}
        </Text>
        {replaced ? <Chip label={t('punch.replaced')} /> : <PunchChips punch={punch} />}
        {!voided && !!punch.note && (
          <Text color="muted">{t('punch.corrected', { reason: punch.note })}</Text>
        )}
        {!replaced && !!punch.reviewNote && <Text color="muted">{punch.reviewNote}</Text>}
      </Stack>
    </>
  );
  // The server has nothing more to show of a punch that may not have reached it.
  if (punch.syncState === 'pending') return <View style={styles.line}>{content}</View>;
  return (
    <Touchable onPress={() => onOpenPunch(punch)} style={styles.line}>
      {content}
      <Icon icon={ChevronRight} size={18} color="muted" directional />
    </Touchable>
  );
}

function RequestLine({ request }: { request: Correction }): ReactElement {
  const { t } = useTranslation('timesheet');
  const tone = REQUEST_STATUS_TONES[request.status];
  return (
    <View style={styles.line}>
      <Icon icon={FilePen} color={tone} />
      <Stack grow gap="xs">
        <Text variant="label">{requestedPunches(request)}</Text>
        <Chip tone={tone} label={t(`request.${request.status}`)} />
        <Text color="muted">{request.reason}</Text>
        {!!request.reviewNote && <Text>{t('request.answer', { note: request.reviewNote })}</Text>}
      </Stack>
    </View>
  );
}

function AcceptButton({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation('review');
  const { accept, accepting } = useAcceptance();
  return (
    <Button
      compact
      variant="secondary"
      label={t('decide.accept')}
      loading={accepting}
      onPress={() => accept([punch])}
    />
  );
}

/** A day's punches, counted or not, and its requests with their answers. */
export function DayRecords({ day, decides, onOpenPunch }: Props): ReactElement {
  function canRescue(punch: Punch): boolean {
    if (!isTurnedDown(punch) || day.locked) return false;
    if (decides) return isAcceptable(punch) && !isIdentityInDoubt(punch);
    return !day.corrections.some(({ replacesPunchId }) => replacesPunchId === punch.id);
  }
  const Rescue = decides ? AcceptButton : RescueButton;
  return (
    <View>
      {day.punches.map(punch => (
        <Fragment key={punch.id}>
          <PunchLine punch={punch} day={day} onOpenPunch={onOpenPunch} />
          {canRescue(punch) && (
            <View style={styles.action}>
              <Rescue punch={punch} />
            </View>
          )}
        </Fragment>
      ))}
      {day.corrections.map(request => (
        <RequestLine key={request.id} request={request} />
      ))}
    </View>
  );
}
