import { parse } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import Parser from 'web-tree-sitter';

const read = (path: string) => readFileSync(path, 'utf8');
const found = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]!))].sort();

function nativeFiles(pattern: RegExp): string[] {
  const files = execSync('git ls-files --cached --others --exclude-standard android ios', {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(file => pattern.test(file) && existsSync(file));
  assert(files.length > 0, `no file matches ${pattern}`);
  return files;
}

async function checkSyntax(language: string, pattern: RegExp) {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Parser.Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
  );
  assert(parser.parse('class {{ (').rootNode.hasError, 'the parser accepts anything');
  assert.deepEqual(
    nativeFiles(pattern).filter(file => parser.parse(read(file)).rootNode.hasError),
    [],
  );
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/AirfieldGoNoGo/Info.plist';

export const PROJECT_CHECKS: Record<string, () => unknown> = {
  'Kotlin syntax': () => checkSyntax('kotlin', /\.kt$/),
  'Swift syntax': () => checkSyntax('swift', /\.swift$/),

  'manifests, resources and plists parse'() {
    assert.deepEqual(
      nativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard)$/).filter(
        file => XMLValidator.validate(read(file)) !== true,
      ),
      [],
    );
  },

  'the Xcode project builds every source and embeds the widget'() {
    const text = read('ios/AirfieldGoNoGo.xcodeproj/project.pbxproj');
    const objects = parse(text).objects as unknown as Record<
      string,
      { isa: string; files?: string[]; fileRef?: string; path?: string }
    >;
    const builtBy = (isa: string) =>
      Object.values(objects)
        .filter(object => object.isa === isa)
        .flatMap(phase => phase.files!.map(id => objects[objects[id]!.fileRef!]!.path));
    assert.deepEqual(
      found(text, /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
      [],
    );
    assert.deepEqual(
      builtBy('PBXSourcesBuildPhase')
        .map(path => `ios/${path}`)
        .sort(),
      nativeFiles(/\.(swift|mm)$/).sort(),
    );
    assert.deepEqual(
      builtBy('PBXResourcesBuildPhase').filter(path => !existsSync(`ios/${path}`)),
      [],
    );
    assert.deepEqual(builtBy('PBXCopyFilesBuildPhase'), ['LightsWidget.appex']);
  },

  'the app and its widget share one App Group'() {
    const groups = nativeFiles(/(entitlements|Snapshot\.swift|WidgetBridge\.swift)$/).map(file =>
      found(read(file), /\b(group\.[\w.]+)/g).join(),
    );
    assert.deepEqual(groups, Array(3).fill('group.org.airfieldgonogo.app'));
  },

  'both widgets read exactly the fields that the snapshot writes'() {
    const written = found(read('src/utils/widget/snapshotShape.ts'), /^ {2}(\w+):/gm);
    assert(written.includes('expiresAt'));
    assert.deepEqual(
      found(read(nativeFiles(/Snapshot\.kt$/)[0]!), /\.get(?:String|Long|JSONArray)\("(\w+)"\)/g),
      written,
    );
    assert.deepEqual(found(read('ios/LightsWidget/Snapshot.swift'), /^ {2}let (\w+):/gm), written);
  },

  'no location permission, and no backups'() {
    assert.deepEqual(found(read(MANIFEST), /permission\.(\w+)" \/>/g), [
      'INTERNET',
      'POST_NOTIFICATIONS',
    ]);
    assert.deepEqual(found(read(MANIFEST), /ACCESS_(\w+)_LOCATION" tools:node="remove"/g), [
      'COARSE',
      'FINE',
    ]);
    assert.match(read(MANIFEST), /allowBackup="false"\s+android:dataExtractionRules/);
    assert.doesNotMatch(read(INFO_PLIST), /NSLocation/);
    assert.match(read(INFO_PLIST), /disableMMKVBackup/);
  },

  'a release is not signed with the debug key'() {
    assert.doesNotMatch(
      /buildTypes \{.*?release \{(.*?)\}/s.exec(read('android/app/build.gradle'))![1]!,
      /debug/,
    );
  },
};
