import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const UNBRANDED = {
  name: 'RPG Community',
  id: 'community.rpg.app',
  version: '2.0.0',
  buildNumber: 1,
  color: '#0055c7',
  darkColor: '#0c3577',
};

// `rpg-community phone-build` writes this folder, and the .env.local that names it.
const branding = process.env.RPG_BRANDING;
// eslint-disable-next-line @typescript-eslint/no-require-imports -- the app has no Node types
const identity: typeof UNBRANDED = branding ? require(`./${branding}/identity.json`) : UNBRANDED;
const picture = (file: string) => `./${branding || 'assets'}/${file}.png`;

const name = process.env.RPG_APP_NAME || identity.name;
const applicationId = process.env.RPG_APP_ID || identity.id;

/** Expo's template or a library asks for each of these, and the app needs none. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from a library inside expo-notifications.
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
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name,
  slug: 'rpg-community',
  scheme: branding ? applicationId.toLowerCase() : 'rpgcommunity',
  version: identity.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: picture('icon'),
  primaryColor: identity.color,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(identity.buildNumber),
    appleTeamId: process.env.RPG_APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: identity.buildNumber,
    // The cache holds private messages.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: picture('adaptive-foreground'),
      monochromeImage: picture(branding ? 'monochrome' : 'adaptive-foreground'),
      backgroundImage: picture('adaptive-background'),
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: identity.color },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-background-launch',
    './plugins/with-release-signing',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-notifications', { icon: picture('notification'), color: identity.color }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: picture('splash'),
        imageWidth: 128,
        backgroundColor: identity.color,
        dark: { image: picture('splash'), backgroundColor: identity.darkColor },
      },
    ],
  ],
};

// expo-notifications claims Apple's push service, but every notification here is a local one.
export default withEntitlementsPlist(config, (entitled) => {
  delete entitled.modResults['aps-environment'];
  return entitled;
});
