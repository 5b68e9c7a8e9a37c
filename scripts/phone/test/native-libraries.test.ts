import { describe, expect, it } from 'vitest';
import { unlisted } from '../allow-list';
import { allowedDependencies } from '../allowed-dependencies';
import { allowedPermissions } from '../allowed-permissions';
import { linkingProblems } from '../autolinking';
import { missingMethods } from '../codegen';
import { nativeDependencies } from '../native-dependencies';
import { androidPermissions } from '../permissions';
import { folder } from './folder';

const CAMERA = 'react-native-vision-camera';

function library(files: Record<string, string>, name = CAMERA) {
  return { name, root: folder(files), platforms: { android: {}, ios: {} } };
}

function refusal(name: string, source = CAMERA) {
  return [`${name} (from ${source}) is not on the allow-list`];
}

describe('native dependencies', () => {
  const check = (modules: ReturnType<typeof library>[], app = folder()) =>
    unlisted(nativeDependencies(app, modules), allowedDependencies);

  it('refuses a module that is not listed', () => {
    expect(check([library({}, 'react-native-ads')])).toEqual(refusal('react-native-ads', 'app'));
  });

  it.each([
    ['build.gradle', "implementation 'com.google.mlkit:barcode:17.3.0'"],
    ['build.gradle', 'api("com.google.mlkit:barcode:${version}")'],
    ['build.gradle', 'releaseImplementation(\n  "com.google.mlkit:barcode:1"\n)'],
    ['build.gradle', "runtimeOnly group: 'com.google.mlkit', name: 'barcode', version: '1'"],
    ['extra.gradle', 'dependencies { implementation "com.google.mlkit:barcode:1" }'],
    ['build.gradle.kts', '"implementation"("com.google.mlkit:barcode:1")'],
  ])('refuses ML Kit in %s as %s', (file, line) => {
    expect(check([library({ [`android/${file}`]: line })])).toEqual(
      refusal('com.google.mlkit:barcode'),
    );
  });

  it.each([
    ['android/build.gradle', 'implementation libs.scanner', 'libs.scanner'],
    ['android/libs/scanner.aar', '', 'scanner.aar'],
    ['A.podspec', "s.dependency 'GoogleMLKit/BarcodeScanning', '8.0.0'", 'GoogleMLKit'],
    ['A.podspec', "s.vendored_frameworks = ['Scanner.xcframework']", 'Scanner.xcframework'],
    ['A.podspec', "spm_dependency(s,\n url: 'https://a.test/sdk')", 'https://a.test/sdk'],
  ])('refuses what %s brings with "%s"', (file, text, name) => {
    expect(check([library({ [file]: text })])).toEqual(refusal(name));
  });

  it("allows Google's map SDK to the map library alone", () => {
    const files = { 'A.podspec': "ss.dependency 'GoogleMaps'" };
    expect(check([library(files, 'react-native-maps'), library(files)])).toEqual(
      refusal('GoogleMaps'),
    );
  });

  it('refuses what our own projects add', () => {
    const app = folder({
      'android/app/build.gradle': 'implementation("com.google.firebase:firebase-iid:1")',
      'ios/Podfile': "  pod 'FirebaseAnalytics'",
    });
    expect(check([], app)).toEqual([
      ...refusal('com.google.firebase:firebase-iid', 'app'),
      ...refusal('FirebaseAnalytics', 'app'),
    ]);
  });

  it('refuses the install referrer unless we exclude it', () => {
    const referrer = 'com.android.installreferrer:installreferrer';
    const modules = [library({ 'android/build.gradle': `implementation "${referrer}:1"` })];
    const app = (text: string) => folder({ 'android/app/build.gradle': text });
    const exclusion = 'exclude group: "com.android.installreferrer"';

    expect(check(modules, app(exclusion))).toEqual([]);
    expect(check(modules, app(`// ${exclusion}`))).toEqual(refusal(referrer));
  });
});

describe('Android permissions', () => {
  const CONTACTS = 'android.permission.READ_CONTACTS';
  const asking = `<uses-permission android:name="${CONTACTS}" />`;

  function check(ours: string, theirs: string) {
    const app = folder({
      'android/app/src/main/AndroidManifest.xml': `<manifest>${ours}</manifest>`,
    });
    const module = library({
      'android/src/main/AndroidManifestNew.xml': `<manifest>${theirs}</manifest>`,
    });
    return unlisted(androidPermissions(app, [module]), allowedPermissions);
  }

  it('refuses one that we ask for', () => {
    expect(check(asking, '')).toEqual(refusal(CONTACTS, 'app'));
  });

  it.each([asking, asking.replace('uses-permission', 'uses-permission-sdk-23')])(
    "refuses a library's %s",
    tag => {
      const camera = '<uses-permission android:name="android.permission.CAMERA" />';
      expect(check('', camera + tag)).toEqual(refusal(CONTACTS));
    },
  );

  it('accepts one that our manifest removes, unless the removal is commented out', () => {
    const removal = `<uses-permission android:name="${CONTACTS}" tools:node="remove" />`;
    expect(check(removal, asking)).toEqual([]);
    expect(check(`<!-- ${removal} -->`, asking)).toEqual(refusal(CONTACTS));
  });
});

describe('autolinking', () => {
  const half = { name: 'half', root: '', platforms: { android: {}, ios: null } };
  const linking = { project: { android: {}, ios: {} }, dependencies: { half } };

  it('refuses a library that links on one platform only', () => {
    expect(linkingProblems(linking, 'android', ['half'])).toEqual([]);
    expect(linkingProblems(linking, 'ios', [])).toEqual(['half is not linked on ios']);
  });

  it('refuses a bundled native library that the app does not depend on', () => {
    expect(linkingProblems(linking, 'android', ['stray'])).toEqual([
      'stray is not linked on android',
    ]);
  });

  it('refuses a missing project', () => {
    const project = { android: {}, ios: null };
    expect(linkingProblems({ ...linking, project }, 'ios', [])).toEqual([
      'The ios project was not found',
    ]);
  });
});

describe('the device module', () => {
  it('names each method that a platform lacks', () => {
    expect(
      missingMethods({
        generated: 'methodMap_["uptime"] = a; methodMap_["flush"] = b;',
        kotlin: 'override fun uptime(): WritableMap',
        objectiveC: '- (NSDictionary *)uptimeNow\n- (void)flush:(NSString *)path',
      }),
    ).toEqual(['flush has no Kotlin implementation', 'uptime has no Objective-C++ implementation']);
  });

  it('fails when codegen gives nothing to compare', () => {
    expect(missingMethods({ generated: '', kotlin: '', objectiveC: '' })).toHaveLength(1);
  });
});
