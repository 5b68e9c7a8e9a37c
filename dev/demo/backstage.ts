import { refreshSession } from '@paband/core/api/auth';
import type { Instant } from '@paband/core/time/dates';
import { buildServer } from '../../server/src/http/server';
import { closeServices, openServices } from '../../server/src/startup/open-services';
import { readSettings } from '../../server/src/startup/settings';
import type { Matcher } from '../../server/src/verification/matcher';
import { ApiClient } from '../api-client';
import { fixedScoreSettings } from '../fixed-score-settings';

/** The real server, in this process, with its clock and its face scores in our hands. */
export interface Backstage {
  api: ApiClient;
  /** Where the history ends. */
  present: Instant;
  dials: { now: Instant; faceScore: number };
  /** A client whose token holds at any time up to the present. */
  lasting(session: { refreshToken: string }): Promise<ApiClient>;
  close(): Promise<void>;
}

export async function openBackstage(folder: string, present: Instant): Promise<Backstage> {
  const settings = readSettings({
    PABAND_DATA: folder,
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MIN: '1000000',
    ...fixedScoreSettings(),
  });
  const services = await openServices(settings, folder);
  const { matchers } = services;
  const dials = { now: present, faceScore: 1 };
  const face: Matcher = {
    ...matchers.face,
    match: async (...given) => ({
      ...(await matchers.face.match(...given)),
      score: dials.faceScore,
    }),
  };
  const server = await buildServer({
    ...services,
    matchers: { ...matchers, face },
    now: () => dials.now,
  });
  const api = new ApiClient(await server.listen({ host: '127.0.0.1', port: 0 }));
  return {
    api,
    present,
    dials,
    async lasting({ refreshToken }) {
      const { now } = dials;
      dials.now = present;
      const { accessToken } = await api.call(refreshSession, { body: { refreshToken } });
      dials.now = now;
      return api.as(accessToken);
    },
    async close() {
      server.server.closeAllConnections();
      await server.close();
      await closeServices(services);
    },
  };
}
