import { SourceMap } from 'node:module';
import { parse, tokTypes, type Token } from 'acorn';
import type { Finding } from './allow-list';
import type { Bundle } from './bundle';

const ADDRESS = /\b(?:https?|wss?|ftp):\/\/(?:[^\s/@]+@)?(\[[\da-f:]+\]|[\w-]+(?:\.[\w-]+)*)/gi;
// Without a scheme a host looks like any dotted key, so only the usual endings count.
const BARE_HOST = /^(?:\/\/|\.)?((?:[a-z\d-]+\.)+(?:com|net|org|io|co|ai|dev|pk))(?:[:/?]|$)/g;
const NOT_FOR_RELEASE = /^(?:dev|e2e|bench)\/|(?:^|\/)(?:tests?|__tests__|__mocks__)\/|\.test\./;

export function packageOf(source: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
}

/** The hosts named in the bundle's strings. Comments do not count: bytecode has none. */
export function hostsIn({ code, map }: Bundle): Finding[] {
  const sourceMap = new SourceMap(map);
  const findings: Finding[] = [];

  function sourceAt(offset: number): string {
    const lines = code.slice(0, offset).split('\n');
    const entry = sourceMap.findEntry(lines.length - 1, lines.at(-1)?.length ?? 0);
    // Metro maps no positions inside JSON.
    const source = ('originalSource' in entry && entry.originalSource) || 'a JSON file';
    return packageOf(source) ?? source;
  }

  function onToken({ type, start, end }: Token): void {
    if (type !== tokTypes.string && type !== tokTypes.template) return;
    const text = type === tokTypes.string ? code.slice(start + 1, end - 1) : code.slice(start, end);
    for (const [, host = ''] of [...text.matchAll(ADDRESS), ...text.matchAll(BARE_HOST)]) {
      findings.push({ name: host.toLowerCase(), source: sourceAt(start) });
    }
  }

  parse(code, { ecmaVersion: 'latest', onToken });
  return findings;
}

export function developmentFiles(sources: string[]): string[] {
  return sources
    .filter(source => !packageOf(source) && NOT_FOR_RELEASE.test(source))
    .map(source => `${source} must not be in a release`);
}
