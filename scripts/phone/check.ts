import path from 'node:path';
import { unlisted } from './allow-list';
import { allowedDependencies } from './allowed-dependencies';
import { allowedHosts } from './allowed-hosts';
import { allowedPermissions } from './allowed-permissions';
import { linkingProblems, PLATFORMS, readAutolinking } from './autolinking';
import { buildRelease } from './bundle';
import { developmentFiles, hostsIn, packageOf } from './bundle-contents';
import { missingMethods, runCodegen } from './codegen';
import { filesIn } from './files';
import { appFolder, workspace } from './folders';
import { nativeDependencies } from './native-dependencies';
import { androidPermissions } from './permissions';

function report(check: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${check}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

function nativePackages(sources: string[]): string[] {
  return [...new Set(sources.flatMap(source => packageOf(source) ?? []))].filter(
    name => filesIn(path.join(workspace, 'node_modules', name), /\.podspec$|^android$/).length > 0,
  );
}

const autolinking = readAutolinking();
const modules = Object.values(autolinking.dependencies);

report('Android permissions', unlisted(androidPermissions(appFolder, modules), allowedPermissions));
report(
  'native dependencies',
  unlisted(nativeDependencies(appFolder, modules), allowedDependencies),
);
report('codegen', missingMethods(runCodegen()));

for (const platform of PLATFORMS) {
  console.log(`...  ${platform}: bundling, which takes minutes the first time`);
  const bundle = buildRelease(platform);
  const { sources } = bundle.map;
  const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(1);

  console.log(`ok   ${platform}: ${sources.length} modules in ${megabytes} MB of Hermes bytecode`);
  report(
    `${platform}: autolinking`,
    linkingProblems(autolinking, platform, nativePackages(sources)),
  );
  report(`${platform}: hosts`, unlisted(hostsIn(bundle), allowedHosts));
  report(`${platform}: no development files`, developmentFiles(sources));
}
