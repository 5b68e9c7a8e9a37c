import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import type { Finding } from './allow-list';
import type { NativeModule } from './autolinking';
import { filesIn } from './files';

interface PermissionTag {
  name: string;
  node?: string;
}

const TAGS = ['uses-permission', 'uses-permission-sdk-23'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function permissionTags(gradleProject: string): PermissionTag[] {
  return ['main', 'release']
    .flatMap(set => filesIn(path.join(gradleProject, 'src', set), /^AndroidManifest.*\.xml$/))
    .flatMap(tagsInManifest);
}

function tagsInManifest(file: string): PermissionTag[] {
  const { manifest } = parser.parse(readFileSync(file, 'utf8')) as {
    manifest: Record<string, PermissionTag | PermissionTag[] | undefined>;
  };
  return TAGS.flatMap(tag => manifest[tag] ?? []);
}

/** What our manifest and those of the libraries ask for, less what ours removes. */
export function androidPermissions(app: string, modules: NativeModule[]): Finding[] {
  const ours = permissionTags(path.join(app, 'android/app'));
  const removed = new Set(ours.filter(({ node }) => node === 'remove').map(({ name }) => name));
  return [
    ...ours.map(({ name }) => ({ name, source: 'app' })),
    ...modules.flatMap(module =>
      permissionTags(path.join(module.root, 'android')).map(({ name }) => ({
        name,
        source: module.name,
      })),
    ),
  ].filter(({ name }) => !removed.has(name));
}
