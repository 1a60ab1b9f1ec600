const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const ASYNC_STORAGE_LIMIT_MB = 200;

// AsyncStorage's database alone: secure storage cannot be decrypted after a restore.
const BACKUP_RULE = '<include domain="database" path="RKStorage"/>';
const BACKUP_RESOURCES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${BACKUP_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${BACKUP_RULE}</cloud-backup>
  <device-transfer>${BACKUP_RULE}</device-transfer>
</data-extraction-rules>`,
};

/** The project template and libraries declare these; the app uses none of them. */
const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From the dependencies of expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Android limits AsyncStorage to 6 MB by default, which years of history exceed.
 * @type {ConfigPlugin}
 */
const withStorageLimit = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });

/** @type {ConfigPlugin} */
const withBackupResources = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const directory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(BACKUP_RESOURCES)) {
        await writeFile(path.join(directory, `${name}.xml`), xml);
      }
      return projectConfig;
    },
  ]);

/** @type {ConfigPlugin} */
const withBackupAttributes = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

/** @type {ConfigPlugin} */
const withAndroidStorage = (config) => withBackupAttributes(withBackupResources(withStorageLimit(config)));

module.exports = { blockedPermissions, withAndroidStorage };
