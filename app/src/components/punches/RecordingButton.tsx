import { getPunchRecording } from '@paband/core/api/punches';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/api/api-error';
import { callApi } from '../../services/api/client';
import { playRecording } from '../../services/playback/play-recording';
import { Button } from '../buttons/Button';
import { toast } from '../feedback/toast';

export function RecordingButton({ punchId }: { punchId: string }): ReactElement {
  const { t } = useTranslation('review');
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (!playing) return undefined;
    const stop = new AbortController();
    void callApi(getPunchRecording, { params: { id: punchId } })
      .then(recording => playRecording(recording, stop.signal))
      .catch((error: unknown) =>
        error instanceof ApiError ? toast.failure(error) : toast.danger(t('sheet.unplayable')),
      )
      .finally(() => stop.signal.aborted || setPlaying(false));
    return () => stop.abort();
  }, [playing, punchId, t]);

  return (
    <Button
      compact
      variant="secondary"
      icon={playing ? Square : Volume2}
      label={t(playing ? 'sheet.stop' : 'sheet.play')}
      onPress={() => setPlaying(!playing)}
    />
  );
}
