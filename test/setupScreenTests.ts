import { configure } from "@testing-library/react-native";

import { initializeI18n } from "@/locales/i18n";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Metro bundles this component's source. Jest picks the CommonJS build, in which the Babel plugin
// cannot turn the gesture callbacks into worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// With Node's Buffer in scope, @exodus/bytes assumes that the global TextDecoder is Node's, but it
// is Expo's UTF-8-only polyfill. Loading it without Buffer selects the decoders that a phone runs.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual("@exodus/bytes/encoding.js");
Object.assign(globalThis, { Buffer: nodeBuffer });

// In fake milliseconds.
configure({ asyncUtilTimeout: 2500 });
initializeI18n();
