import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { appFolder, outputFolder } from './folders';
import { packageFile, run } from './tools';

interface ModuleSources {
  generated: string;
  kotlin: string;
  objectiveC: string;
}

/** Runs codegen over every library and the app, and reads the three sides of our own module. */
export function runCodegen(): ModuleSources {
  const output = path.join(outputFolder, 'codegen');
  const script = packageFile('react-native', 'scripts/generate-codegen-artifacts.js');
  rmSync(output, { recursive: true, force: true });
  run(process.execPath, [script, '--path=.', '--targetPlatform=all', `--outputPath=${output}`]);

  const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');
  return {
    generated: read(
      output,
      'build/generated/ios/ReactCodegen/PabandSpecs/PabandSpecs-generated.mm',
    ),
    kotlin: read(appFolder, 'android/app/src/main/java/pk/paband/app/PabandDeviceModule.kt'),
    objectiveC: read(appFolder, 'ios/Paband/PabandDevice.mm'),
  };
}

export function missingMethods({ generated, kotlin, objectiveC }: ModuleSources): string[] {
  const methods = [...generated.matchAll(/methodMap_\["(\w+)"\]/g)].map(([, name]) => name);
  if (methods.length === 0) return ['Codegen found no methods in the device module'];

  return [
    ...methods
      .filter(name => !kotlin.includes(`override fun ${name}(`))
      .map(name => `${name} has no Kotlin implementation`),
    ...methods
      .filter(name => !new RegExp(`^- \\([^)]+\\)${name}\\b`, 'm').test(objectiveC))
      .map(name => `${name} has no Objective-C++ implementation`),
  ];
}
