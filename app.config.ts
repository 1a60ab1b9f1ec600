import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { blockedPermissions, withAndroidStorage } from './android.config';
import { version } from './package.json';
import { widgetPlugins } from './widgets.config';

const APP_ID = 'app.vird.mobile';
const ACCENT_COLOR = '#007C7E';
const ADHAN_SOUND_PATH = './assets/content/adhan/adhan_short.wav';
const NATIVE_SOUND_DIRECTORIES = { android: 'app/src/main/res/raw', ios: 'Vird' };

// The share sheet's "Save Image" action terminates an app that has no photo library description.
// App Store Connect rejects one without a motion description, because expo-location links CoreMotion.
const IOS_STRINGS = {
  tr: {
    CFBundleDisplayName: 'Vird',
    NSLocationWhenInUseUsageDescription:
      'Konumunuz yalnızca namaz vakitlerini ve kıbleyi bulmak için kullanılır ve telefonunuzdan çıkmaz.',
    NSMotionUsageDescription: 'Vird hareket verilerinizi okumaz ve saklamaz.',
    NSPhotoLibraryAddUsageDescription:
      'Bu izin yalnızca seçtiğiniz görseli fotoğraflarınıza kaydetmek için kullanılır.',
  },
  ar: {
    CFBundleDisplayName: 'وِرد',
    NSLocationWhenInUseUsageDescription:
      'يُستخدم موقعك لتحديد مواقيت الصلاة واتجاه القبلة فقط، ولا يغادر هاتفك.',
    NSMotionUsageDescription: 'لا يقرأ وِرد بيانات حركتك ولا يحفظها.',
    NSPhotoLibraryAddUsageDescription: 'يُستخدم هذا الإذن فقط لحفظ الصورة التي تختارها في صورك.',
  },
};

/**
 * There is no default: Xcode and Gradle embed this config in a step that does not set NODE_ENV,
 * so a default would reach a release build unnoticed.
 */
function getApiUrl(): string {
  const apiUrl: string | undefined = process.env.VIRD_API_URL;
  if (!apiUrl)
    throw new Error("Set VIRD_API_URL to the server's address, in the environment or in .env.local");
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`A release build requires an https:// address in VIRD_API_URL, got "${apiUrl}"`);
  }
  return apiUrl;
}

/** A native project that was generated before the content has no adhan notification sound. */
function requireNativeAdhanSound(): void {
  for (const [platform, soundDirectory] of Object.entries(NATIVE_SOUND_DIRECTORIES)) {
    const projectDirectory = path.join(__dirname, platform);
    const soundPath = path.join(projectDirectory, soundDirectory, path.basename(ADHAN_SOUND_PATH));
    if (existsSync(projectDirectory) && !existsSync(soundPath)) {
      throw new Error(`${soundPath} is missing. Run "npx expo prebuild --clean" and build again.`);
    }
  }
}

/** Xcode and Gradle bundle a store build through `expo export:embed`. It must not ship fallback content. */
function requireReleaseContent(): void {
  if (process.env.NODE_ENV === 'production' && process.argv.includes('export:embed')) {
    execSync('npm run --silent content -- --release', { cwd: __dirname, stdio: 'inherit' });
    requireNativeAdhanSound();
  }
}

export default function createConfig(): ExpoConfig {
  const apiUrl = getApiUrl();
  requireReleaseContent();
  return withAndroidStorage({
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
      tr: { ios: IOS_STRINGS.tr, android: { app_name: 'Vird' } },
      ar: { ios: IOS_STRINGS.ar, android: { app_name: 'وِرد' } },
    },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        NSPhotoLibraryAddUsageDescription: IOS_STRINGS.tr.NSPhotoLibraryAddUsageDescription,
        CFBundleDevelopmentRegion: 'tr',
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions,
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
          locationWhenInUsePermission: IOS_STRINGS.tr.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: IOS_STRINGS.tr.NSMotionUsageDescription,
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
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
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
