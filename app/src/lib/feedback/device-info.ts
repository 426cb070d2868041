import { t } from '@lingui/core/macro';
import { DEVICE_INFO_LIMIT } from '@rpg/contract/feedback';
import * as Application from 'expo-application';
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

const joined = (...parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(' ') || t`unknown`;

/** Exactly what is shown and then attached. It leaves out the device's name, often a person's. */
export function describeDevice(): string {
  const version = Application.nativeApplicationVersion ?? Constants.expoConfig?.version;
  const build = Application.nativeBuildVersion ?? Platform.OS;
  const app = joined(version, `(${build})`);
  const device = joined(Device.manufacturer, Device.modelName);
  const system = joined(Device.osName, Device.osVersion);
  return [t`App: ${app}`, t`Device: ${device}`, t`System: ${system}`]
    .join('\n')
    .slice(0, DEVICE_INFO_LIMIT);
}
