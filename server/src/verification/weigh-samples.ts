import { scorePasses } from '@paband/core/attendance/verification';
import type { BiometricKind, PunchFlag, SampleHint } from '@paband/core/attendance/vocabulary';
import type { Finding, SampleCheck } from './check-samples';

type Obstacle = 'not_enrolled' | 'sample_missing' | 'matcher_refused' | 'matcher_unavailable';

/** What one punch's samples show, before attempts are counted. */
export interface Evidence {
  findings: (Finding & { kind: BiometricKind })[];
  /** Why the person could not be verified either way. */
  obstacle: Obstacle | null;
  mismatches: { hash: string; hint: SampleHint }[];
  flags: PunchFlag[];
}

export interface Requirements {
  needed: readonly BiometricKind[];
  enrolled: readonly BiometricKind[];
  /** The punch or enrollment that first used each hash. */
  hashOwners: Map<string, string>;
}

function obstacleIn({ needed, enrolled }: Requirements, checks: SampleCheck[]): Obstacle | null {
  if (needed.some(kind => !enrolled.includes(kind))) return 'not_enrolled';
  if (checks.length < needed.length) return 'sample_missing';
  if (checks.some(({ result }) => result === 'refused')) return 'matcher_refused';
  return checks.some(({ result }) => result === 'unchecked') ? 'matcher_unavailable' : null;
}

export function weighSamples(requirements: Requirements, sent: SampleCheck[]): Evidence {
  const checks = sent.filter(({ kind }) => requirements.needed.includes(kind));
  const findings = checks.flatMap(({ result, ...check }) =>
    typeof result === 'string' ? [] : [{ ...check, ...result }],
  );
  const reused = findings.filter(({ identity, punchId }) =>
    identity.some(hash => requirements.hashOwners.get(hash) !== punchId),
  );

  const flags: PunchFlag[] = [];
  if (findings.some(({ possibleSpoof }) => possibleSpoof)) flags.push('possible_spoof');
  if (reused.length > 0) flags.push('sample_reused');
  return {
    findings,
    obstacle: obstacleIn(requirements, checks),
    mismatches: findings.filter(
      each => reused.includes(each) || !scorePasses(each.kind, each.score),
    ),
    flags,
  };
}
