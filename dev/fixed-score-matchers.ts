import type { Matcher, Matchers } from '../server/src/verification/matcher';

/** Accepts any bytes as a sample, and gives each the same score. */
function fixedScoreMatcher(setting: string, mediaType: string): Matcher {
  const score = Number(process.env[setting] ?? 0.95);
  if (!(score >= 0 && score <= 1)) throw new RangeError(`${setting} must be from 0 to 1`);
  return {
    modelId: 'fixed-score',
    match: async bytes => ({
      score,
      hint: 'no_match',
      possibleSpoof: false,
      keep: { bytes, mediaType },
    }),
    enroll: async samples => ({
      ok: true,
      template: Float32Array.of(1),
      keep: samples.map(bytes => ({ bytes, mediaType })),
    }),
    compare: () => 0,
    close: async () => {},
  };
}

/** What the server loads when `MATCHERS_MODULE` names this module. */
export const matchers: Matchers = {
  face: fixedScoreMatcher('FIXED_FACE_SCORE', 'image/jpeg'),
  voice: fixedScoreMatcher('FIXED_VOICE_SCORE', 'audio/wav'),
};
