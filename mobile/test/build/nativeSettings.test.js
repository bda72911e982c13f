import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { expo, mobile, scratchFolder } from "./support/expo.js";

/** Generates the native projects in a copy of the app, and reads back what a build would use. */
async function prebuild(projectName, env) {
  const folder = scratchFolder();
  for (const source of [
    "package.json",
    "app.config.js",
    "src/assets",
    "src/styles",
  ]) {
    cpSync(join(mobile, source), join(folder, source), { recursive: true });
  }
  symlinkSync(
    join(mobile, "../node_modules"),
    join(folder, "node_modules"),
    "junction",
  );
  expo(["prebuild", "--no-install"], { cwd: folder, env });

  const read = (file) => readFileSync(join(folder, file), "utf8");
  const readPlist = (file) =>
    plist.default.parse(read(`ios/${projectName}/${file}`));
  const { manifest } =
    await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
      join(folder, "android/app/src/main/AndroidManifest.xml"),
    );
  return {
    read,
    manifest,
    application: manifest.application[0],
    info: readPlist("Info.plist"),
    privacy: readPlist("PrivacyInfo.xcprivacy"),
  };
}

const release = await prebuild("FieldService", {
  EXPO_PUBLIC_SERVER_URL: "https://crew.example",
});
const development = await prebuild("FieldServiceDev", {
  APP_VARIANT: "development",
  APP_ID: "com.example.crew",
  EXPO_PUBLIC_SERVER_URL: "https://crew.example",
  EXPO_PUBLIC_VERIFIED_LINKS: "true",
});

test("both platforms compile SQLCipher in", () => {
  assert.match(
    release.read("android/gradle.properties"),
    /^expo\.sqlite\.useSQLCipher=true$/m,
  );
  assert.equal(
    JSON.parse(release.read("ios/Podfile.properties.json"))[
      "expo.sqlite.useSQLCipher"
    ],
    "true",
  );
});

test("Android backs nothing up", () => {
  assert.equal(release.application.$["android:allowBackup"], "false");
});

test("a release refuses plain HTTP", () => {
  assert.equal(release.application.$["android:usesCleartextTraffic"], "false");
  assert.deepEqual(
    { ...release.info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  );
});

test("a development build allows plain HTTP, under an id of its own", () => {
  assert.equal(
    development.application.$["android:usesCleartextTraffic"],
    "true",
  );
  assert.equal(
    development.info.NSAppTransportSecurity.NSAllowsLocalNetworking,
    true,
  );
  assert.match(
    development.read("android/app/build.gradle"),
    /applicationId 'com\.example\.crew\.dev'/,
  );
});

test("Android asks for the camera and foreground location, and nothing else private", () => {
  const kept = release.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(kept.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("iOS asks for the camera and when-in-use location, and says why", () => {
  const { NSLocalNetworkUsageDescription, ...info } = release.info;
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith("UsageDescription")),
    ["NSCameraUsageDescription", "NSLocationWhenInUseUsageDescription"],
  );
  assert.match(info.NSCameraUsageDescription, /checklist/);
  assert.match(
    info.NSLocationWhenInUseUsageDescription,
    /start, finish or skip a job/,
  );
  assert.equal(info.UIBackgroundModes, undefined);
  // The development launcher's key is taken out again by a build step of its own.
  assert.match(NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
  assert.match(
    release.read("ios/FieldService.xcodeproj/project.pbxproj"),
    /Strip Local Network Keys for Release/,
  );
});

test("the iOS privacy manifest declares location and photos, and no tracking", () => {
  const types = release.privacy.NSPrivacyCollectedDataTypes.map(
    (entry) => entry.NSPrivacyCollectedDataType,
  );
  assert.ok(types.includes("NSPrivacyCollectedDataTypePreciseLocation"));
  assert.ok(types.includes("NSPrivacyCollectedDataTypePhotosorVideos"));
  assert.equal(release.privacy.NSPrivacyTracking, false);
});

test("the app stays upright and answers its own links", () => {
  const [activity] = release.application.activity;
  const schemes = activity["intent-filter"].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $["android:scheme"]),
  );
  assert.deepEqual(schemes.sort(), ["fieldservice", "https"]);
  assert.equal(activity.$["android:screenOrientation"], "portrait");
  assert.ok(
    release.info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(
      "fieldservice",
    ),
  );
  assert.doesNotMatch(
    release.info.UISupportedInterfaceOrientations.join(),
    /Landscape/,
  );
});

function claimedOnAndroid({ application }) {
  const { data } = application.activity[0]["intent-filter"].find(
    ({ $ }) => $?.["android:autoVerify"] === "true",
  );
  return data.map(
    ({ $ }) =>
      `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPrefix"]}`,
  );
}

test("a release claims its server's invite links without being told to", () => {
  assert.deepEqual(claimedOnAndroid(release), ["https://crew.example/join/"]);
  assert.match(
    release.read("ios/FieldService/FieldService.entitlements"),
    /applinks:crew\.example/,
  );
});

test("with verified links, both platforms claim sign-in's return address too", () => {
  assert.deepEqual(claimedOnAndroid(development), [
    "https://crew.example/join/",
    "https://crew.example/signed-in",
  ]);
  assert.match(
    development.read("ios/FieldServiceDev/FieldServiceDev.entitlements"),
    /applinks:crew\.example[^]*webcredentials:crew\.example/,
  );
});

test("both platforms can fetch Mapbox's native library", () => {
  assert.match(release.read("android/build.gradle"), /api\.mapbox\.com/);
  assert.match(release.read("ios/Podfile"), /RNMapboxMaps\.post_install/);
});
