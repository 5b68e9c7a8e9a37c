import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { unlisted } from '../allow-list';
import { allowedHosts } from '../allowed-hosts';
import { readBundle } from '../bundle';
import { developmentFiles, hostsIn } from '../bundle-contents';
import { workspace } from '../folders';
import { folder } from './folder';

/** A bundle with one line for each source file. */
function complaints(files: Record<string, string>) {
  const sources = Object.keys(files);
  const mappings = sources.map((_, line) => (line === 0 ? 'AAAA' : 'ACAA')).join(';');
  const map = {
    version: 3,
    file: '',
    sourceRoot: '',
    names: [],
    sourcesContent: [],
    sources,
    mappings,
  };
  return unlisted(hostsIn({ code: Object.values(files).join('\n'), map }), allowedHosts);
}

describe('hosts in a bundle', () => {
  it.each([
    ['fetch("https://tracker.test/collect")', 'tracker.test'],
    ['fetch(`HTTPS://Tracker.Test:8443/${id}`)', 'tracker.test'],
    ['new WebSocket("wss://live.tracker.test")', 'live.tracker.test'],
    ['fetch("http://192.0.2.7/ping")', '192.0.2.7'],
    ['fetch("http://[2001:db8::1]/ping")', '[2001:db8::1]'],
    ['start("https://key@ingest.tracker.test/1")', 'ingest.tracker.test'],
    ['fetch(scheme + "api.example.net" + route)', 'api.example.net'],
    ['fetch(`https://${region}.example.net/events`)', 'example.net'],
    ['fetch("https://www.w3.org.tracker.test")', 'www.w3.org.tracker.test'],
  ])('refuses %s', (code, host) => {
    expect(complaints({ 'app/src/a.ts': code })).toEqual([
      `${host} (from app/src/a.ts) is not on the allow-list`,
    ]);
  });

  it('allows a host only in the library it is listed for', () => {
    const probe = 'probe("https://clients3.google.com/generate_204");';
    expect(
      complaints({
        'node_modules/@react-native-community/netinfo/src/index.ts': probe,
        'node_modules/axios/node_modules/pinger/index.js': probe,
      }),
    ).toEqual(['clients3.google.com (from pinger) is not on the allow-list']);
  });

  it('passes over comments, translation keys and file names', () => {
    const code = 't("clock.in"); open("badge.png"); /* https://tracker.test */';
    expect(complaints({ 'app/src/a.ts': code })).toEqual([]);
  });
});

describe('files in a bundle', () => {
  function check(files: string[]) {
    // Metro writes absolute paths.
    const sources = files.map(file => path.join(workspace, file));
    const output = folder({ bundle: '', 'bundle.map': JSON.stringify({ sources }) });
    return developmentFiles(readBundle(path.join(output, 'bundle')).map.sources);
  }

  it.each([
    'dev/logins.ts',
    'e2e/people.json',
    'app/test/support/camera.ts',
    'core/test/builders.ts',
    'app/src/services/__mocks__/queue.ts',
    'app/src/clock.test.tsx',
  ])('refuses %s', file => {
    expect(check([file])).toEqual([`${file} must not be in a release`]);
  });

  it('accepts the app, core and libraries', () => {
    const files = [
      'app/src/services/device/latest/name.ts',
      'core/src/a.ts',
      'node_modules/a/test/b.js',
    ];
    expect(check(files)).toEqual([]);
  });
});
