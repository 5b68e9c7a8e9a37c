import { availableParallelism } from 'node:os';
import { cleanEnv, num, str, url } from 'envalid';

const SETTINGS = {
  PORT: num({ default: 3000 }),
  HOST: str({ default: '127.0.0.1' }),
  PABAND_DATA: str({ default: 'data' }),
  PABAND_SECRET: str({ default: undefined }),
  DATABASE_URL: url({ default: undefined }),
  PUBLIC_URL: url({ default: undefined }),
  TRUSTED_PROXIES: str({ default: '' }),
  RATE_LIMIT_PER_MIN: num({ default: 1200 }),
  MATCHER_WORKERS: num({ default: Math.max(1, availableParallelism() - 1) }),
};

export type Settings = ReturnType<typeof cleanEnv<typeof SETTINGS>>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return cleanEnv(environment, SETTINGS);
}
