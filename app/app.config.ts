import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'RPG Community',
  slug: 'rpg-community',
  scheme: 'rpgcommunity',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'community.rpg.app' },
  android: { package: 'community.rpg.app' },
  web: { output: 'single' },
  experiments: { typedRoutes: true },
  plugins: ['expo-router'],
};

export default config;
