import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, it } from "node:test";

import { AndroidConfig, type ExportedConfig, type InfoPlist } from "expo/config-plugins";

import { ANDROID_HEALTH_PERMISSIONS } from "@/services/health/healthConnect/permissions";

import { runExpo } from "./runExpo";

interface NativeFiles {
  ios: { entitlements: object; infoPlist: InfoPlist };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
}

const config: ExportedConfig = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
const { ios, android }: NativeFiles = config._internal?.modResults;

describe("iOS", () => {
  const { entitlements, infoPlist } = ios;

  it("has HealthKit as its only entitlement", () => {
    assert.deepEqual(entitlements, { "com.apple.developer.healthkit": true });
  });

  it("explains reading and writing health data", () => {
    assert.match(String(infoPlist.NSHealthShareUsageDescription), /^Routemend reads/);
    assert.match(String(infoPlist.NSHealthUpdateUsageDescription), /^Routemend saves/);
  });

  it("may query the URL scheme of Health", () => {
    assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ["x-apple-health"]);
  });

  it("opens GPX, TCX, FIT and gzip files", () => {
    const [{ LSItemContentTypes }] = infoPlist.CFBundleDocumentTypes as Record<string, string[]>[];
    for (const type of [
      "com.topografix.gpx",
      "com.garmin.tcx",
      "com.garmin.fit",
      "org.gnu.gnu-zip-archive",
    ]) {
      assert(LSItemContentTypes.includes(type), `LSItemContentTypes lacks ${type}.`);
    }
  });

  it("receives a copy of an opened file", () => {
    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  });

  it("keeps its documents out of the Files app", () => {
    assert(!infoPlist.UIFileSharingEnabled);
  });

  it("declares no tracking and no collected data", () => {
    assert.equal(config.ios?.privacyManifests?.NSPrivacyTracking, false);
    assert.deepEqual(config.ios?.privacyManifests?.NSPrivacyCollectedDataTypes, []);
  });
});

describe("Android", () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const intentFilters =
    AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest)["intent-filter"] ?? [];

  it("requests only the health permissions, vibration and the network", () => {
    const requestedPermissions = android.manifest.manifest["uses-permission"]
      ?.filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);
    const otherPermissions = ["android.permission.INTERNET", "android.permission.VIBRATE"];
    assert.deepEqual(
      new Set(requestedPermissions),
      new Set([...ANDROID_HEALTH_PERMISSIONS, ...otherPermissions]),
    );
  });

  // Introspection covers the main manifest only, so this reads the overlay that the plugin copies.
  it("removes the network permission from release builds", () => {
    const releaseManifest = readFileSync("plugins/android/release/AndroidManifest.xml", "utf8");
    assert.match(releaseManifest, /"android.permission.INTERNET" tools:node="remove"/);
  });

  it("is excluded from backup and device transfer", () => {
    assert.equal(application.$["android:allowBackup"], "false");
    assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
  });

  it("handles Health Connect's request for the privacy rationale", () => {
    const actions = intentFilters.flatMap(({ action = [] }) =>
      action.map(({ $ }) => $["android:name"]),
    );
    assert(actions.includes("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"));
  });

  it("opens GPX, gzip and untyped files", () => {
    const mimeTypes = intentFilters.flatMap(({ data = [] }) =>
      data.map(({ $ }) => $["android:mimeType"]),
    );
    for (const type of ["application/gpx+xml", "application/gzip", "application/octet-stream"]) {
      assert(mimeTypes.includes(type), `No intent filter has mimeType ${type}.`);
    }
  });

  it("has the minimum SDK version that Health Connect needs", () => {
    const property = android.gradleProperties.find(({ key }) => key === "android.minSdkVersion");
    assert.equal(property?.value, "26");
  });
});
