import { configure } from "@testing-library/react-native";

import { initializeI18n } from "@/locales/i18n";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 15_000 });
initializeI18n();
