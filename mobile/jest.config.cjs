const preset = require("jest-expo/jest-preset");

const shippedUncompiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@rnmapbox",
  "@shopify/flash-list",
  "lucide-react-native",
  "nativewind",
  "standard-navigation",
  "uuid",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/test/native/**/*.test.{js,jsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["<rootDir>/test/native/support/setup.js"],
  transform: { "\\.m?[jt]sx?$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${shippedUncompiled.join("|")})`],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/native/support/empty.js",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@rules$": "<rootDir>/../rules/index.js",
  },
  testTimeout: 60_000,
  maxWorkers: 2,
};
