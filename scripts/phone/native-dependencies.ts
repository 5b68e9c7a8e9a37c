import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Finding } from './allow-list';
import type { NativeModule } from './autolinking';
import { filesIn } from './files';

const GRADLE_FILE = /^[^.].*\.gradle(?:\.kts)?$/;
const GRADLE_DEPENDENCY =
  /(?:^|\{)[ \t]*"?(?:release)?(?:api|implementation|runtimeOnly)"?[ (]\s*(.+)/gim;
const COORDINATES = /['"]([\w.-]+)(?::|['"],\s*name\s*[:=]\s*['"])([\w.-]+)/;
// Other projects are native modules themselves, and a file tree is read from its folder.
const COUNTED_ELSEWHERE = /\bproject\(|\.subprojects\b|\bfileTree\(/;
const EXCLUDED_GROUP = /^\s*exclude group: "(.+)"/gm;
const POD = /^\s*(?:\w+\.dependency|pod)[ (]\s*['"]([^'"/]+)/gm;
const BINARY_OR_SWIFT_PACKAGE = /(?:\.vendored_\w+\s*=|\bspm_dependency\()[^'"]*['"]([^'"]+)/g;

function captures(files: string[], pattern: RegExp): string[] {
  return files.flatMap(file =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, capture = '']) => capture),
  );
}

/** A declaration that cannot be read is returned whole, so that it fails the check. */
function gradleArtifacts(project: string): string[] {
  const declared = captures(filesIn(project, GRADLE_FILE), GRADLE_DEPENDENCY)
    .filter(declaration => !COUNTED_ELSEWHERE.test(declaration))
    .map(declaration => COORDINATES.exec(declaration)?.slice(1).join(':') ?? declaration);
  const binaries = filesIn(path.join(project, 'libs'), /^[^.]/).map(file => path.basename(file));
  return [...declared, ...binaries];
}

function pods(folder: string): string[] {
  const files = filesIn(folder, /\.podspec$|^Podfile$/);
  return [...captures(files, POD), ...captures(files, BINARY_OR_SWIFT_PACKAGE)];
}

function declaredBy(source: string, gradleProject: string, podFolder: string): Finding[] {
  return [...gradleArtifacts(gradleProject), ...pods(podFolder)]
    .filter(name => name !== source)
    .map(name => ({ name, source }));
}

/** The native modules, and the artifacts that they or we declare, less those that we exclude. */
export function nativeDependencies(app: string, modules: NativeModule[]): Finding[] {
  const ourProject = path.join(app, 'android/app');
  const excluded = captures(filesIn(ourProject, GRADLE_FILE), EXCLUDED_GROUP);
  return [
    ...modules.map(({ name }) => ({ name, source: 'app' })),
    ...declaredBy('app', ourProject, path.join(app, 'ios')),
    ...modules.flatMap(({ name, root }) => declaredBy(name, path.join(root, 'android'), root)),
  ].filter(({ name }) => !excluded.some(group => name.startsWith(`${group}:`)));
}
