import { kindsNeeded } from '@paband/core/attendance/verification';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderAction } from '../../components/buttons/HeaderAction';
import { Card } from '../../components/cards/Card';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { FenceMap } from '../../components/maps/FenceMap';
import { LocationNotice } from '../../components/permissions/LocationNotice';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useLocation } from '../../hooks/useLocation';
import { useOwnRecord } from '../../hooks/useOwnRecord';
import { usePermission } from '../../hooks/usePermission';
import { go } from '../../navigation/go';
import { unansweredRejections } from '../../services/punching/standing';
import { reminders } from '../../services/reminders/reminders';
import { syncNow } from '../../services/sync/device-sync';
import { ClockHeader, HEADER_HEIGHT } from './ClockHeader';
import { LapseNotice } from './LapseNotice';
import { PendingPill } from './PendingPill';
import { PlaceRow } from './PlaceRow';
import { PunchSteps } from './PunchSteps';
import { ReminderToggle } from './ReminderToggle';
import { ShiftPunches } from './ShiftPunches';
import { Shortcuts } from './Shortcuts';
import { StatusCard } from './StatusCard';
import { UnconfirmedState } from './UnconfirmedState';
import { useStanding } from './useStanding';
import { Warnings } from './Warnings';

const MAP_SHARE = 0.35;
const LEAST_MAP_HEIGHT = 200;
const SENSORS = { face: 'camera', voice: 'microphone' } as const;

/** Asked for here, so that the system's prompt does not eat into a punch's two minutes. */
function MissingPermission({ kind }: { kind: 'camera' | 'microphone' }): ReactElement | null {
  const { state, ask } = usePermission(kind);
  if (!state || state === 'granted') return null;
  return (
    <Card>
      <PermissionNotice kind={kind} state={state} onAsk={() => void ask()} />
    </Card>
  );
}

export function ClockScreen(): ReactElement {
  const { t } = useTranslation('clock');
  const query = useOwnRecord();
  const moment = useStanding(query.data);
  const { fix, problem, retry } = useLocation();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);

  if (!moment) {
    const profile = (
      <HeaderAction
        icon={CircleUser}
        label={t('header.profile')}
        onPress={() => go.to('Profile')}
      />
    );
    return (
      <Page actions={profile}>
        <QueryView query={query}>{() => null}</QueryView>
      </Page>
    );
  }

  const { location, mapEnabled, employee } = moment.record;
  return (
    <Page
      header={
        <ClockHeader {...moment} solid={scrolled}>
          <PendingPill rejected={unansweredRejections(moment.record, moment.now)} />
        </ClockHeader>
      }
      hero={
        <FenceMap
          fence={location}
          point={fix}
          mapEnabled={mapEnabled}
          height={Math.max(height * MAP_SHARE, top + LEAST_MAP_HEIGHT)}
          insetTop={top + HEADER_HEIGHT}
        />
      }
      onRefresh={() => Promise.all([syncNow(), query.refetch()])}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
    >
      <QueryView query={query}>{() => <Warnings record={moment.record} />}</QueryView>
      <StatusCard {...moment}>
        {problem ? (
          <LocationNotice problem={problem} onRetry={retry} />
        ) : (
          <PlaceRow fix={fix} location={location} />
        )}
      </StatusCard>
      <UnconfirmedState standing={moment.standing} />
      <LapseNotice {...moment} refreshed={query.isFetched} />
      {kindsNeeded(employee.verify).map(kind => (
        <MissingPermission key={kind} kind={SENSORS[kind]} />
      ))}
      <Shortcuts />
      <ShiftPunches {...moment} />
      {reminders.supported && <ReminderToggle />}
      <PunchSteps record={moment.record} />
    </Page>
  );
}
