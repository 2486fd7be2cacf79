import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import type { HealthStoreName } from "@/services/health/healthStore";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    // The device's locale formats the numbers inside strings, also while their text is English.
    lng: getLocales()[0].languageTag,
    fallbackLng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders text as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
}

/** Makes `$t(health.name)` and its siblings in the catalogue name this phone's health store. */
export function selectHealthStoreWording(name: HealthStoreName): void {
  i18next.addResourceBundle("en", "translation", { health: en.healthStores[name] });
}
