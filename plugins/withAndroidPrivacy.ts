import { cp } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

/** Copies the source sets in plugins/android, which app.json has no way to express. */
const withSourceSets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, "plugins/android"),
        path.join(platformProjectRoot, "app/src"),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

/** Excludes app data from backup and device transfer, and removes INTERNET from release builds. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withSourceSets(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

export default withAndroidPrivacy;
