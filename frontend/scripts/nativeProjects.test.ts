import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '..');

function readText(filePath: string): string {
  return readFileSync(path.join(FRONTEND_DIRECTORY, filePath), 'utf8');
}

function listFileNames(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(FRONTEND_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(filePath => path.basename(filePath))
    .filter(fileName => pattern.test(fileName));
}

describe('the Xcode project', () => {
  const project = readText('ios/Duebell.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Duebell/Info.plist');
  const fontNames = listFileNames('src/assets/fonts', /\.ttf$/);
  const soundNames = listFileNames('src/assets/sounds', /\.wav$/);

  it.each(listFileNames('ios/Duebell', /\.(swift|mm)$/))('compiles %s', fileName => {
    expect(project).toContain(`/* ${fileName} in Sources */,`);
  });

  it.each([...fontNames, ...soundNames])('copies %s into the app', fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  });

  it.each(fontNames)('lists %s in Info.plist', fileName => {
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  });

  it.each([
    { key: 'NSAlarmKitUsageDescription', dependency: 'AlarmKit' },
    { key: 'NSFaceIDUsageDescription', dependency: 'react-native-biometrics' },
    { key: 'NSPhotoLibraryUsageDescription', dependency: 'react-native-share' },
  ])('has the purpose string $key, which $dependency requires', ({ key }) => {
    expect(infoPlist).toContain(`<key>${key}</key>`);
  });
});

describe('the Android manifest', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const fileNames = listFileNames('android/app/src/main/java', /(Activity|Receiver|Service)\.kt$/);

  it.each(fileNames)('declares the component in %s', fileName => {
    expect(manifest).toContain(`.${path.basename(fileName, '.kt')}"`);
  });

  it('removes the maxSdkVersion that a library sets on the exact-alarm permission', () => {
    expect(manifest).toMatch(/SCHEDULE_EXACT_ALARM"\s+tools:remove="android:maxSdkVersion"/);
  });
});
