import { MINUTE } from '@paband/core/time/dates';
import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { files } from '../../services/files/files';
import type { Sample } from '../../services/files/types';
import { Button } from '../buttons/Button';
import { toast } from '../feedback/toast';

// Thousands of pages over a slow connection.
const PATIENCE = 10 * MINUTE;

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'> & {
  fileName: string;
  load: (timeoutMs: number) => Promise<Sample>;
};

/** Fetches a file, then downloads it in a browser or offers to share it on a phone. */
export function DownloadButton({ fileName, load, ...button }: Props): ReactElement {
  const saving = useMutation({
    mutationFn: async () => files.save(fileName, await load(PATIENCE)),
    onError: error => toast.failure(error),
  });
  return <Button compact {...button} loading={saving.isPending} onPress={() => saving.mutate()} />;
}
