import { DEVICE_INFO_LIMIT } from '@rpg/contract/feedback';
import * as Application from 'expo-application';
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

const joined = (...parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(' ') || 'unknown';

/** Exactly what is shown and then attached. It leaves out the device's name, often a person's. */
export function describeDevice(): string {
  const version = Application.nativeApplicationVersion ?? Constants.expoConfig?.version;
  const build = Application.nativeBuildVersion ?? Platform.OS;
  return [
    `App: ${joined(version, `(${build})`)}`,
    `Device: ${joined(Device.manufacturer, Device.modelName)}`,
    `System: ${joined(Device.osName, Device.osVersion)}`,
  ]
    .join('\n')
    .slice(0, DEVICE_INFO_LIMIT);
}
