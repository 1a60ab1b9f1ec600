import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';
import { widgetPlugins } from './widgets.config';

const APP_ID = 'app.vird.mobile';
const ACCENT_COLOR = '#007C7E';
const ADHAN_SOUND_PATH = './assets/content/adhan/adhan_short.wav';
const ASYNC_STORAGE_LIMIT_MB = 200;

const LOCATION_USAGE = {
  tr: 'Konumunuz yalnızca namaz vakitlerini ve kıbleyi bulmak için kullanılır ve telefonunuzdan çıkmaz.',
  ar: 'يُستخدم موقعك لتحديد مواقيت الصلاة واتجاه القبلة فقط، ولا يغادر هاتفك.',
};

function getApiUrl(): string {
  const apiUrl: string | undefined = process.env.VIRD_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build requires VIRD_API_URL to be the server's https:// address, got "${apiUrl ?? ''}"`,
    );
  }
  return apiUrl ?? 'http://localhost:8787';
}

/** Xcode and Gradle bundle a store build through `expo export:embed`. It must not ship fallback content. */
function requireReleaseContent(): void {
  if (process.env.NODE_ENV === 'production' && process.argv.includes('export:embed')) {
    execSync('npm run --silent content -- --release', { cwd: __dirname, stdio: 'inherit' });
  }
}

/** Android limits AsyncStorage to 6 MB by default, which years of history exceed. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });

export default function createConfig(): ExpoConfig {
  const apiUrl = getApiUrl();
  requireReleaseContent();
  return withStorageLimit({
    name: 'Vird',
    slug: 'vird',
    scheme: 'vird',
    platforms: ['ios', 'android'],
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    backgroundColor: ACCENT_COLOR,
    primaryColor: ACCENT_COLOR,
    extra: { apiUrl },
    locales: {
      tr: {
        ios: { CFBundleDisplayName: 'Vird', NSLocationWhenInUseUsageDescription: LOCATION_USAGE.tr },
        android: { app_name: 'Vird' },
      },
      ar: {
        ios: { CFBundleDisplayName: 'وِرد', NSLocationWhenInUseUsageDescription: LOCATION_USAGE.ar },
        android: { app_name: 'وِرد' },
      },
    },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: { CFBundleDevelopmentRegion: 'tr' },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The project template and libraries declare these; the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ...widgetPlugins,
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      'expo-background-task',
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      // The app sets its own direction from its language setting, so the system must not mirror it.
      ['expo-localization', { supportedLocales: ['tr', 'ar'], supportsRTL: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_USAGE.tr,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/images/notification-icon.png',
          color: ACCENT_COLOR,
          sounds: existsSync(path.join(__dirname, ADHAN_SOUND_PATH)) ? [ADHAN_SOUND_PATH] : [],
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 200,
          backgroundColor: ACCENT_COLOR,
          dark: { backgroundColor: '#0B3335' },
        },
      ],
    ],
  });
}
