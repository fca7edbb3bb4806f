import fs from 'node:fs';
import path from 'node:path';
import {name} from '../../app.json';

const ROOT = path.resolve(__dirname, '../..');
const read = (file) => fs.readFileSync(path.join(ROOT, file), 'utf8');

test.each(['INTERNET', 'ACCESS_NETWORK_STATE'])('Acceptance 12: an Android release gives up %s', (permission) => {
  expect(read('android/app/src/main/AndroidManifest.xml')).not.toContain(permission);
  expect(read('android/app/src/release/AndroidManifest.xml')).toContain(
    `"android.permission.${permission}" tools:node="remove"`,
  );
});

test.each([
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
])("an Android release gives up Notifee's %s", (permission) => {
  expect(read('android/app/src/release/AndroidManifest.xml')).toContain(`.${permission}" tools:node="remove"`);
});

test.each(['cloud-backup', 'device-transfer'])("Android's %s takes none of the lab's data", (way) => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const [, rules] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(`${way}>`);
  const excluded = [...rules.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(([, domain]) => domain);

  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('an Android phone set to Arabic does not mirror the keypad', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:supportsRtl="false"');
});

test('iOS bundles and registers every font', () => {
  const fonts = fs.readdirSync(path.join(ROOT, 'assets/fonts')).filter((file) => file.endsWith('.ttf'));
  const registered = read('ios/Clausebook/Info.plist').match(/[\w-]+\.ttf/g);
  const bundled = read('ios/Clausebook.xcodeproj/project.pbxproj').match(/[\w-]+\.ttf(?= in Resources \*\/,)/g);

  expect(bundled.sort()).toEqual(fonts);
  expect(registered.sort()).toEqual([...fonts, 'MaterialDesignIcons.ttf']);
});

test('both projects start the component that index.js registers', () => {
  expect(read('android/app/src/main/java/org/clausebook/app/MainActivity.kt')).toContain(`String = "${name}"`);
  expect(read('ios/Clausebook/AppDelegate.swift')).toContain(`withModuleName: "${name}"`);
});
