import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../app/package.json';
import { CHECKOUT, runProgram, scratchFolders } from '../support/cli';

const APP = join(CHECKOUT, 'app');
const scratch = scratchFolders();
const read = (...path) => readFileSync(join(...path), 'utf8');
const packageAt = name => join(CHECKOUT, 'node_modules', name);
const tool = (name, ...args) =>
  runProgram(join(CHECKOUT, 'node_modules/.bin', name), args, { cwd: APP });
const autolinking = async (...args) =>
  JSON.parse(
    (await tool('expo-modules-autolinking', ...args, '--json')).printed,
  );
const all = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    ['build.gradle', 'build.gradle.kts'].some(file =>
      existsSync(join(packageAt(name), 'android', file)),
    ),
);

test.each([
  ['ios', 'apple', ['react-native-vision-camera-barcode-scanner']],
  ['android', 'android', []],
])(
  'autolinking finds every native library for %s',
  async (platform, expoPlatform, leftOut) => {
    const community = await autolinking(
      'react-native-config',
      '--platform',
      platform,
    );
    const expo = await autolinking('resolve', '--platform', expoPlatform);
    expect(NATIVE_LIBRARIES).toContain('expo-sqlite');
    const linked = [
      ...Object.keys(community.dependencies).filter(
        name => community.dependencies[name].platforms[platform],
      ),
      ...expo.modules.map(one => one.packageName),
    ];
    expect(NATIVE_LIBRARIES.filter(name => !linked.includes(name))).toEqual(
      leftOut,
    );
    expect(linked).toContain('force-to-disk');
  },
);

test('each class that autolinking names for Android is declared in that package', async () => {
  const linked = await autolinking(
    'react-native-config',
    '--platform',
    'android',
  );
  const libraries = Object.values(linked.dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  const undeclared = libraries.filter(({ sourceDir, packageImportPath }) => {
    const [, inPackage, name] = /import ([\w.]+)\.(\w+);/.exec(
      packageImportPath,
    );
    const declaration = new RegExp(
      `^package ${inPackage};?$.*class ${name}\\b`,
      'ms',
    );
    return !readdirSync(join(sourceDir, 'src'), { recursive: true })
      .filter(file => /\.(java|kt)$/.test(file))
      .some(file => declaration.test(read(sourceDir, 'src', file)));
  });
  expect(libraries.length).toBeGreaterThan(20);
  expect(undeclared).toEqual([]);
});

test('codegen passes for both platforms', async () => {
  const folder = scratch();
  expect(
    await tool(
      'react-native',
      'codegen',
      '--platform',
      'all',
      '--outputPath',
      folder,
    ),
  ).toMatchObject({ code: 0 });
  expect(readdirSync(folder, { recursive: true })).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/RNPermissionsSpec\.java$/),
      expect.stringMatching(/RNPermissionsSpec\.h$/),
    ]),
  );
});

test('every file that the Xcode project names is there, fonts and scene delegate included', () => {
  const project = read(APP, 'ios/SiteRecords.xcodeproj/project.pbxproj');
  const plist = read(APP, 'ios/SiteRecords/Info.plist');
  const paths = all(project, /path = "?([^";]+)"?; sourceTree = "<group>"/g);
  expect(paths.filter(path => !existsSync(join(APP, 'ios', path)))).toEqual([]);
  const FONT = /(\w+\.ttf)/g;
  expect(all(paths.join(), FONT)).toEqual(all(plist, FONT));
  const [delegate] = all(
    plist,
    /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g,
  );
  expect(
    read(packageAt('expo'), 'ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${delegate})`);
});

describe('permissions', () => {
  const source = readdirSync(join(APP, 'src'), { recursive: true })
    .filter(name => /\.tsx?$/.test(name) && !/^testing|tests/.test(name))
    .map(name => read(APP, 'src', name))
    .join('');
  const manifest = read(APP, 'android/app/src/main/AndroidManifest.xml');
  const plist = read(APP, 'ios/SiteRecords/Info.plist');
  const NAMED = /<uses-permission[^>]*"android\.permission\.(\w+)"/g;

  test('Android ends up with what the app asks for, and the network, and nothing that a library adds', () => {
    const libraries = [...NATIVE_LIBRARIES, 'expo-file-system']
      .map(name =>
        join(packageAt(name), 'android/src/main/AndroidManifest.xml'),
      )
      .filter(path => existsSync(path))
      .map(path => read(path));
    const removed = all(
      manifest,
      /"android\.permission\.(\w+)" tools:node="remove"/g,
    );
    const merged = all([manifest, ...libraries].join(''), NAMED).filter(
      name => !removed.includes(name),
    );
    const asked = all(source, /PERMISSIONS\.ANDROID\.(\w+)/g);
    expect(merged).toEqual(
      ['ACCESS_NETWORK_STATE', ...asked, 'INTERNET'].sort(),
    );
  });

  test('iOS builds in and explains what the app asks for', () => {
    expect(all(source, /PERMISSIONS\.IOS\.(\w+)/g)).toEqual(['CAMERA']);
    expect(read(APP, 'ios/Podfile')).toMatch(
      /setup_permissions\(\[\s*'Camera',\s*\]\)/,
    );
    expect(all(plist, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
      // The share sheet's Save Image ends an app that lacks it.
      'PhotoLibraryAdd',
    ]);
  });

  test('only debug builds allow cleartext', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    const debug = read(APP, 'ios/SiteRecords/Info-Debug.plist');
    expect(
      debug.replace(/ *<key>NSAppTransportSecurity<.*?<\/dict>\n/s, ''),
    ).toBe(plist);
    expect(plist).not.toContain('NSAppTransportSecurity');
  });
});
