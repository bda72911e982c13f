import { palettes } from "./src/styles/palettes.js";

// A development build may use plain HTTP on the local network. It has its own name and id, so
// that it cannot be mistaken for a release.
const development = process.env.APP_VARIANT === "development";
const appId = `${process.env.APP_ID ?? "app.fieldservice"}${development ? ".dev" : ""}`;

// An invite link opens the app once the server vouches for it, and its web page until then, so
// a release always claims it. Sign-in's return has nothing to fall back on, so it is asked for.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const verifiedLinks = process.env.EXPO_PUBLIC_VERIFIED_LINKS === "true";
const linkHost =
  serverUrl && (verifiedLinks || !development)
    ? new URL(serverUrl).hostname
    : undefined;
const linkPaths = verifiedLinks ? ["/join/", "/signed-in"] : ["/join/"];

const backgroundColor = palettes.sun.bar;
const image = (name) => `./src/assets/images/${name}.png`;

const collected = (type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    "NSPrivacyCollectedDataTypePurposeAppFunctionality",
  ],
});

const accessed = (category, reason) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const ios = {
  bundleIdentifier: appId,
  associatedDomains: linkHost && [
    `applinks:${linkHost}`,
    `webcredentials:${linkHost}`,
  ],
  infoPlist: {
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: development,
    },
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      "Name",
      "UserID",
      "PhoneNumber",
      "PhysicalAddress",
      "PreciseLocation",
      "PhotosorVideos",
      "OtherUserContent",
    ].map(collected),
    // React Native and Expo use these. The codes are Apple's for use within the app alone.
    NSPrivacyAccessedAPITypes: [
      accessed("UserDefaults", "CA92.1"),
      accessed("FileTimestamp", "C617.1"),
      accessed("SystemBootTime", "35F9.1"),
      accessed("DiskSpace", "E174.1"),
    ],
  },
};

const android = {
  package: appId,
  intentFilters: linkHost && [
    {
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: linkPaths.map((pathPrefix) => ({
        scheme: "https",
        host: linkHost,
        pathPrefix,
      })),
    },
  ],
  // A restored database could not be opened, since its key never leaves the phone.
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: image("adaptiveIcon"),
    monochromeImage: image("adaptiveIcon"),
    backgroundColor,
  },
  // Libraries and Expo's template ask for these, and the app uses none of them.
  blockedPermissions: [
    "RECORD_AUDIO",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
  ].map((name) => `android.permission.${name}`),
};

const plugins = [
  ["expo-sqlite", { useSQLCipher: true }],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-camera",
    {
      cameraPermission:
        "Field Service uses the camera for the photos that a job's checklist asks for.",
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Field Service records where you are when you start, finish or skip a job, for your office to see, and can pin a site where you stand.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ["expo-build-properties", { android: { usesCleartextTraffic: development } }],
  ["expo-dev-client", { addGeneratedScheme: development }],
  [
    "expo-splash-screen",
    { image: image("splash"), imageWidth: 128, backgroundColor },
  ],
  "@rnmapbox/maps",
];

export default {
  name: development ? "Field Service Dev" : "Field Service",
  slug: "field-service",
  scheme: "fieldservice",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: image("icon"),
  ios,
  android,
  web: {
    output: "single",
    favicon: image("favicon"),
    themeColor: backgroundColor,
  },
  plugins,
};
