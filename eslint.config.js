const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const DEV_IMPORTS = {
  group: ["@dev/*", "@test/*", "**/dev/**", "**/test/**"],
  message: "client/ must not import dev/ or test/.",
};
const UI_IMPORTS = {
  regex: "^(@/|(\\.\\./)+)(screens|navigation|components|hooks|context|locales|constants)(/|$)",
  message: "services/ and lib/ must not import the UI.",
};
const SCREEN_IMPORTS = {
  regex: "^(@/|(\\.\\./)+)screens/",
  message: "Shared components and hooks must not import screens/.",
};
const PLATFORM_IMPORTS = {
  regex: "^(react|expo|@expo|@react-|(@/|(\\.\\./)+)services/)",
  message: "lib/ must not import React, React Native, Expo or services/.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "playwright-report/", "test-results/"] },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // TypeScript checks imports, and i18next's methods need their instance.
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  restrictImports(["client/**"], []),
  restrictImports(["client/{components,hooks,context}/**"], [SCREEN_IMPORTS]),
  restrictImports(["client/services/**"], [UI_IMPORTS]),
  restrictImports(["client/lib/**"], [UI_IMPORTS, PLATFORM_IMPORTS]),
]);
