// Expo compiles a plugin's entry file only; tsx compiles the TypeScript that it imports.
import "tsx/cjs";

import { AndroidConfig, type ConfigPlugin } from "expo/config-plugins";

import { ANDROID_HEALTH_PERMISSIONS } from "../client/services/health/healthConnect/permissions";

/** The plugin of react-native-health-connect declares no permissions. */
const withHealthConnectPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, ANDROID_HEALTH_PERMISSIONS);

export default withHealthConnectPermissions;
