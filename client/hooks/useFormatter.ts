import { useCalendars, useLocales } from "expo-localization";
import memoize from "lodash/memoize";
import { useContext } from "react";

import { UnitsContext } from "@/context/UnitsContext";
import { createFormatter, type Formatter } from "@/locales/formatter";

// Constructing Intl formats is a native call on Hermes, so every list row shares one formatter.
const getFormatter = memoize(createFormatter, (options) => JSON.stringify(options));

/** Formats values in the user's units, the device's locale and its 12/24-hour setting. */
export function useFormatter(): Formatter {
  const units = useContext(UnitsContext);
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return getFormatter({ units, languageTag, uses24HourClock: uses24hourClock });
}
