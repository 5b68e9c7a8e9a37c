import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type CaptureHandle, PunchCapture } from '../../components/capture/PunchCapture';
import type { OwnRecord } from '../../services/punching/own-record';
import { finishPunch, usePunchFlow } from '../../services/punching/punch-flow';
import { ObstacleDialog } from './ObstacleDialog';

/** What comes between the tap and the toast. */
export function PunchSteps({ record }: { record: OwnRecord }): ReactElement | null {
  const { t } = useTranslation('clock');
  const step = usePunchFlow(flow => flow.step);
  const capture = useRef<CaptureHandle>(null);
  if (step.name === 'stopped')
    return <ObstacleDialog record={record} draft={step.draft} obstacle={step.obstacle} />;
  if (step.name !== 'verifying') return null;

  const { draft, verify } = step;
  const title = t(`punch.${draft.punch.type}`);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => capture.current?.cancel()}
    >
      <SafeAreaProvider>
        <PunchCapture
          ref={capture}
          draft={draft}
          verify={verify}
          title={title}
          onDone={outcome => finishPunch(draft, outcome)}
        />
      </SafeAreaProvider>
    </Modal>
  );
}
