import type { CorrectionInput } from '@paband/core/api/corrections';
import { v4 as newId } from 'uuid';
import { ApiError } from '../api/api-error';
import { currentOwner, deviceQueue } from '../queue/device-queue';
import { sendBriefly } from './patience';

export type CorrectionRequest = Omit<CorrectionInput, 'id'>;

/** Throws if it cannot be saved, or if the server refuses it while the person is still there. */
export async function submitCorrection(request: CorrectionRequest): Promise<'filed' | 'queued'> {
  const owner = currentOwner();
  const id = newId();
  await deviceQueue(owner).addCorrection({ ...request, id });
  const entry = await sendBriefly(owner, id);
  if (entry?.kind !== 'correction') return 'queued';
  if (!entry.refusal) return entry.filed ? 'filed' : 'queued';
  await deviceQueue(owner).dismiss(id);
  throw new ApiError(entry.refusal);
}
