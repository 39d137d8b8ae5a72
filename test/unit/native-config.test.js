import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../catalog/settings';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const IOS_PROMPT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const PNG_COLOR_TYPE_RGB = 2;

let config;
let android;
let ios;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  config = JSON.parse(output);
  ({ android, ios } = config._internal.modResults);
});

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath));
}

function readNativeStrings(language) {
  return JSON.parse(readProjectFile(config.locales[language]));
}

function getApplication() {
  return android.manifest.manifest.application[0];
}

function getActivityAttributes() {
  return getApplication().activity[0].$;
}

function getResourceValue(elements, name) {
  return elements.find((element) => element.$.name === name)?._;
}

function getAndroidColors(name) {
  return {
    light: getResourceValue(android.colors.resources.color, name),
    dark: getResourceValue(android.colorsNight.resources.color, name),
  };
}

/** Gradle merges these into the app's manifest at build time, so introspection omits them. */
function readLibraryPermissions() {
  return Object.keys(packageJson.dependencies)
    .map((name) =>
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        fs.readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );
}

function getMergedPermissions() {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

test('the app version equals the package version', () => {
  expect(config.version).toBe(packageJson.version);
});

test('the app targets only iOS and Android', () => {
  expect(config.platforms).toEqual(['ios', 'android']);
});

describe('Android', () => {
  test('the application ID is com.jigshelf.app', () => {
    expect(config.android.package).toBe('com.jigshelf.app');
  });

  test('only the permissions in use are requested', () => {
    expect(getMergedPermissions()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('http:// URLs are allowed in a release build', () => {
    expect(getApplication().$['android:usesCleartextTraffic']).toBe('true');
  });

  test('cloud backup is disabled', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  test('over-the-air updates are disabled', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('the orientation is not locked', () => {
    expect(getActivityAttributes()['android:screenOrientation']).toBe('unspecified');
  });

  test('the appearance follows the system', () => {
    const strings = android.strings.resources.string;

    expect(getResourceValue(strings, 'expo_system_ui_user_interface_style')).toBe('automatic');
  });

  test('per-app language selection is enabled', () => {
    expect(getApplication().$['android:localeConfig']).toBe('@xml/locales_config');
  });

  test('a locale change does not recreate the activity', () => {
    expect(getActivityAttributes()['android:configChanges'].split('|')).toContain('locale');
  });

  test('the splash screen has the page color of each theme', () => {
    expect(getAndroidColors('splashscreen_background')).toEqual({
      light: '#f5f5f5',
      dark: '#14171e',
    });
  });

  test('the date picker has the accent color of each theme', () => {
    expect(getAndroidColors('datePicker_colorAccent')).toEqual({
      light: '#d62a30',
      dark: '#ff7073',
    });
  });

  // The config plugin derives the dialog from a light theme even in dark mode.
  test.each([
    ['windowBackground', '#1e232d'],
    ['textColorPrimary', '#f1f3f7'],
  ])('the date picker overrides %s in dark mode', (attribute, expectedColor) => {
    expect(getAndroidColors(`datePicker_${attribute}`).dark).toBe(expectedColor);
  });
});

describe('iOS', () => {
  test('the bundle identifier is com.jigshelf.app', () => {
    expect(config.ios.bundleIdentifier).toBe('com.jigshelf.app');
  });

  test('only the camera and photo library prompts are declared', () => {
    const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(promptKeys.sort()).toEqual(IOS_PROMPT_KEYS);
  });

  test('the default prompts equal the English ones', () => {
    const defaultPrompts = Object.fromEntries(
      IOS_PROMPT_KEYS.map((key) => [key, ios.infoPlist[key]]),
    );

    expect(readNativeStrings('en')).toEqual({ ios: defaultPrompts });
  });

  describe.each(LANGUAGES.filter((language) => language !== 'en'))('language %s', (language) => {
    test.each(IOS_PROMPT_KEYS)('%s is translated', (key) => {
      const prompt = readNativeStrings(language).ios[key];

      expect(prompt).toContain('Jigshelf');
      expect(prompt).not.toBe(ios.infoPlist[key]);
    });
  });

  test('every app language is declared', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  // iOS ignores NSAllowsArbitraryLoads when a narrower key such as NSAllowsLocalNetworking is set.
  test('http:// URLs are allowed in a release build', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('over-the-air updates are disabled', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])(
    'orientation %s is supported',
    (orientation) => {
      expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
        `UIInterfaceOrientation${orientation}`,
      );
    },
  );

  test('iPad is supported', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test('the appearance follows the system', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('the icon has the App Store format: 1024 px square without an alpha channel', () => {
    const png = readProjectFile(config.icon);
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };

    expect(header).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
  });
});
