const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native(-community)?",
  "@react-navigation",
  "@gorhom",
  "expo",
  "@expo(-google-fonts)?",
  "standard-navigation",
  "@exodus/bytes",
  "encoding-sniffer",
  "fit-file-parser",
  "d3-",
  "internmap",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/client/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/__tests__/**/*.test.ts"],
      transform: expoPreset.transform,
      setupFiles: ["<rootDir>/test/setupPropertyTests.ts"],
    },
    {
      ...sharedOptions,
      displayName: "screens",
      preset: "jest-expo",
      testMatch: ["**/__tests__/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver",
      // Timeouts count fake time, so the load of the machine cannot fail a query.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
      },
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setupScreenTests.ts"],
    },
  ],
};
