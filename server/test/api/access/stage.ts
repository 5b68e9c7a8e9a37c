import { beforeAll } from 'vitest';
import type { ApiInput, ApiReply } from '../../../../dev/api-client';
import { copyFonts } from '../../../../scripts/build/fonts';
import { endpointOf } from '../../../../dev/endpoint-of';
import type { MediaStore } from '../../../src/media/media-store';
import { useTestServer } from '../../support/test-server';
import { takeCheckpoint } from './checkpoint';
import type { CallerName, Outcome } from './outcomes';
import { validRequests } from './requests';
import { buildWorkplace, type Workplace } from './workplace';

function outcomeOf({ status, body = {} }: ApiReply): Outcome {
  if (status >= 300) return status;
  const batch = body as { results?: { syncState: string }[]; refused?: []; errors?: [] };
  const unsaved = batch.results?.filter(result => result.syncState !== 'synced');
  return (unsaved ?? batch.refused ?? batch.errors)?.length ? 'refused inside' : 'ok';
}

/** Two companies on one server, which returns to the same state after each request. */
export function useStage() {
  const files = new Map<string, Buffer>();
  const media: MediaStore = {
    put: async (ref, bytes) => void files.set(ref, Buffer.from(bytes)),
    get: async ref => files.get(ref) ?? null,
    remove: async ref => void files.delete(ref),
  };
  const server = useTestServer(() => ({ media }));
  const places = {} as { ours: Workplace; theirs: Workplace };
  let rewind: Awaited<ReturnType<typeof takeCheckpoint>>;

  beforeAll(async () => {
    await copyFonts(server.folder);
    [places.ours, places.theirs] = await Promise.all([
      buildWorkplace(server),
      buildWorkplace(server),
    ]);
    rewind = await takeCheckpoint(server.services.database, files);
  });

  function clientOf(caller: CallerName) {
    if (caller === 'signedOut') return server.api;
    return (caller === 'otherCompany' ? places.theirs.admin : places.ours[caller]).api;
  }

  const requestFor = (route: string, caller: CallerName, place = places.ours) =>
    validRequests(place, caller)[route]!;

  async function attempt(route: string, caller: CallerName, input?: ApiInput) {
    const reply = await clientOf(caller).send(
      endpointOf(route),
      input ?? requestFor(route, caller),
    );
    return { ...reply, outcome: outcomeOf(reply), changes: await rewind() };
  }

  return { server, places, clientOf, requestFor, attempt, rewind: () => rewind() };
}
