import { getClockFacts } from '@paband/core/api/clock';
import { getPunch, getPunchPhoto, getPunchRecording, listPunches } from '@paband/core/api/punches';
import { syncPunches } from '@paband/core/api/sync';
import { route, type Route } from '../http/route';
import { sampleDownload } from '../verification/samples';
import { clockFacts } from './clock-facts';
import { noteContact } from './last-contact';
import { pageOfPunches, punchDetail, punchInReach } from './read-punches';
import { handIn } from './sync/hand-in';
import { readBatch } from './sync/read-batch';

export const punchRoutes: Route[] = [
  route(syncPunches, async call => ({ results: await handIn(call, await readBatch(call)) })),

  route(listPunches, pageOfPunches),

  route(getPunch, call => punchDetail(call, call.params.id)),

  route(getPunchPhoto, async call => {
    const { punch } = await punchInReach(call, call.params.id);
    return sampleDownload(call, punch.photoRef);
  }),

  route(getPunchRecording, async call => {
    const { punch } = await punchInReach(call, call.params.id);
    return sampleDownload(call, punch.voiceRef);
  }),

  route(getClockFacts, async call => {
    await noteContact(call);
    return clockFacts(call);
  }),
];
