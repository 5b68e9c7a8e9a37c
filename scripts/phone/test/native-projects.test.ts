import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';
import { appFolder } from '../folders';

const read = (file: string) => readFileSync(path.join(appFolder, file), 'utf8');
const list = (folder: string, pattern: RegExp) =>
  readdirSync(path.join(appFolder, folder), { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => path.join(folder, name))
    .sort();

describe('the Xcode project', () => {
  const { project } = xcode
    .project(path.join(appFolder, 'ios/Paband.xcodeproj/project.pbxproj'))
    .parseSync().hash;
  const objects = Object.assign({}, ...Object.values(project.objects));
  const info = plist.parse(read('ios/Paband/Info.plist'));
  const fonts = list('src/assets/fonts', /\.ttf$/);

  // The paths of the files under a group, by id. CocoaPods writes its own later.
  function filesUnder(id: string, parent: string): [string, string][] {
    const { children, sourceTree, path: name = '' } = objects[id];
    if (sourceTree !== '"<group>"' || name === 'Pods') return [];
    const own = path.join(parent, name.replaceAll('"', ''));
    return children ? children.flatMap(({ value }) => filesUnder(value, own)) : [[id, own]];
  }
  const files = new Map(filesUnder(objects[project.rootObject].mainGroup, 'ios'));

  function builtBy(phase: string) {
    const [{ files: entries }] = Object.values(project.objects[phase]);
    return entries.map(({ value }) => files.get(objects[value].fileRef)).sort();
  }

  it('refers only to objects that it defines', () => {
    const ids = JSON.stringify(project).match(/\b[\dA-F]{24}\b/g);
    expect(ids?.filter(id => !objects[id])).toEqual([]);
  });

  it('refers only to files that exist', () => {
    expect([...files.values()]).toContain('ios/Paband/ur.lproj/InfoPlist.strings');
    expect([...files.values()].filter(file => !existsSync(path.join(appFolder, file)))).toEqual([]);
  });

  it('compiles every source file', () => {
    expect(builtBy('PBXSourcesBuildPhase')).toEqual(list('ios/Paband', /\.(swift|mm?)$/));
  });

  it('ships every font and the privacy manifest', () => {
    expect(builtBy('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([...fonts, 'ios/Paband/PrivacyInfo.xcprivacy']),
    );
    expect(info.UIAppFonts).toEqual(fonts.map(font => path.basename(font)));
  });

  it.each(['en', 'ur'])('explains every permission in %s', language => {
    const strings = read(`ios/Paband/${language}.lproj/InfoPlist.strings`);
    const keys = [
      ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
    ];
    expect(keys.filter(key => !new RegExp(`^"${key}" = ".+";$`, 'm').test(strings))).toEqual([]);
  });

  it('makes no exception to HTTPS', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it("carries the app's version", () => {
    const versions = Object.values(objects).flatMap(
      object => object.buildSettings?.MARKETING_VERSION ?? [],
    );
    expect(new Set(versions)).toEqual(new Set([JSON.parse(read('package.json')).version]));
  });
});

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const xmlFiles = list(MAIN, /\.xml$/);
  const parse = (file: string) =>
    new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(read(file));

  it('has well-formed XML', () => {
    expect(xmlFiles.filter(file => XMLValidator.validate(read(file)) !== true)).toEqual([]);
  });

  it('refers only to resources that exist', () => {
    const texts = xmlFiles.map(read).join('\n');
    const defined = [
      ...list(`${MAIN}/res`, /\./).map(file =>
        file.replace(/.*\/res\/(\w+).*\/(\w+)\..*/, '@$1/$2'),
      ),
      ...[...texts.matchAll(/<(\w+) name="(\w+)"/g)].map(([, kind, name]) => `@${kind}/${name}`),
    ];
    // The abc_ resources are AppCompat's.
    const used = texts.match(/@\w+\/(?!abc_)\w+/g);
    expect(used?.filter(name => !defined.includes(name))).toEqual([]);
  });

  it('keeps its files out of backups and transfers', () => {
    expect(parse(`${MAIN}/AndroidManifest.xml`).manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
      domain,
      path: '.',
    }));
    expect(parse(`${MAIN}/res/xml/data_extraction_rules.xml`)['data-extraction-rules']).toEqual({
      'cloud-backup': { exclude },
      'device-transfer': { exclude },
    });
  });

  it("does not switch on react-native-device-info's Google identifiers", () => {
    const settings = ['build.gradle', 'app/build.gradle', 'gradle.properties'];
    expect(settings.map(file => read(`android/${file}`)).join('\n')).not.toMatch(
      /(firebaseBom|Iid|AppSet)Version/,
    );
  });
});
