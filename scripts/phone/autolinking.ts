import { reactNative } from './tools';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface NativeModule {
  name: string;
  root: string;
  platforms: Record<Platform, object | null>;
}

export interface Autolinking {
  project: Record<Platform, object | null>;
  dependencies: Record<string, NativeModule>;
}

export function readAutolinking(): Autolinking {
  return JSON.parse(reactNative('config')) as Autolinking;
}

/** Bundling accepts a library that is not linked, and the app then crashes on importing it. */
export function linkingProblems(
  { project, dependencies }: Autolinking,
  platform: Platform,
  nativePackagesInBundle: string[],
): string[] {
  if (!project[platform]) return [`The ${platform} project was not found`];
  return [...new Set([...Object.keys(dependencies), ...nativePackagesInBundle])]
    .filter(name => name !== 'react-native' && !dependencies[name]?.platforms[platform])
    .map(name => `${name} is not linked on ${platform}`);
}
