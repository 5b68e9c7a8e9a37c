import { kindsNeeded } from '@paband/core/attendance/verification';
import type { VerifyMode } from '@paband/core/attendance/vocabulary';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { msLeftForSamples, type PunchOutcome } from '../../services/punching/submit-punch';
import { type SampleRequest, VerifiedPunch } from '../../services/punching/verified-punch';
import type { PunchDraft } from '../../services/queue/entries';
import { FaceCapture } from './FaceCapture';
import { VoiceCapture } from './VoiceCapture';

export interface CaptureHandle {
  /** Does what its Cancel button does. */
  cancel: () => void;
}

interface Props {
  ref?: Ref<CaptureHandle>;
  /** Read once: mount it anew for each punch. */
  draft: PunchDraft;
  verify: Exclude<VerifyMode, 'none'>;
  title: string;
  /** Called once, however it ends. */
  onDone: (outcome: PunchOutcome) => void;
}

/** Takes a punch's samples, queues and sends it, and asks again after a mismatch. Fills its parent. */
export function PunchCapture({ ref, draft, verify, title, onDone }: Props): ReactElement {
  const [punch] = useState(() => new VerifiedPunch(draft, kindsNeeded(verify)));
  const [request, setRequest] = useState<SampleRequest>({
    status: 'sample',
    kind: verify === 'voice' ? 'voice' : 'face',
  });
  const done = useRef(false);

  function follow(step: SampleRequest | PunchOutcome): void {
    if (done.current) return;
    if (step.status === 'sample') return setRequest(step);
    done.current = true;
    onDone(step);
  }

  const cancel = (): void => void punch.leave('cancelled').then(follow);
  useImperativeHandle(ref, () => ({ cancel }));

  const startTimer = useEffectEvent(() =>
    setTimeout(() => void punch.leave('expired').then(follow), msLeftForSamples(draft)),
  );
  useEffect(() => {
    const timer = startTimer();
    return () => {
      clearTimeout(timer);
      if (!done.current) void punch.leave('cancelled');
    };
  }, [punch]);

  const Capture = request.kind === 'face' ? FaceCapture : VoiceCapture;
  return (
    <Capture
      mode="auto"
      title={title}
      hint={request.hint}
      attemptsLeft={request.attemptsLeft}
      onCapture={sample => punch.take(request.kind, sample).then(follow)}
      onCancel={cancel}
    />
  );
}
