import { SECOND } from '@paband/core/time/dates';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BadgeScanner } from '../../../components/capture/BadgeScanner';
import { PunchCapture } from '../../../components/capture/PunchCapture';
import { useLocation } from '../../../hooks/useLocation';
import type { BadgeCache } from '../../../services/kiosk/badge-cache';
import {
  finishScan,
  giveUpCheck,
  readCode,
  stopScanning,
  useKioskView,
} from '../../../services/kiosk/scan-flow';
import { AdminMenu } from './AdminMenu';
import { AnswerPanel } from './AnswerPanel';
import { GateHeader } from './GateHeader';
import { GatePrompt } from './GatePrompt';
import { GreetingPanel } from './GreetingPanel';
import { Unattended } from './Unattended';
import { WaitingPanel } from './WaitingPanel';

/** Longer than a photo, a recording and the server's answer take together. */
const WALKED_AWAY = 40 * SECOND;

export function Gate({ cache }: { cache: BadgeCache }): ReactElement {
  const view = useKioskView();
  const { fix } = useLocation();
  const [menuOpen, setMenuOpen] = useState(false);
  useEffect(() => stopScanning, []);

  if (view.step === 'verifying') {
    const { scan, verify } = view;
    return (
      <Unattended after={WALKED_AWAY} onTimeout={() => giveUpCheck(scan)} grow>
        <PunchCapture
          draft={scan.draft}
          verify={verify}
          title={scan.draft.name ?? ''}
          onDone={outcome => finishScan(scan, outcome)}
        />
      </Unattended>
    );
  }

  // The camera keeps reading behind the panels, so that the next badge need not wait.
  const idle = view.step === 'scanning';
  return (
    <>
      <SafeAreaView aria-hidden={!idle} style={{ flex: 1 }}>
        {idle && <GateHeader facts={cache.facts} onMenu={() => setMenuOpen(true)} />}
        <BadgeScanner paused={menuOpen} onCode={code => readCode(code, fix)} />
        {idle && <GatePrompt cache={cache} />}
      </SafeAreaView>
      {view.step === 'waiting' && <WaitingPanel name={view.name} />}
      {view.step === 'greeting' && <GreetingPanel greeting={view} />}
      {view.step === 'answer' && <AnswerPanel answer={view} />}
      {menuOpen && <AdminMenu cache={cache} onClose={() => setMenuOpen(false)} />}
    </>
  );
}
