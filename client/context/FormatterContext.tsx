import { useCalendars, useLocales } from "expo-localization";
import { createContext, useMemo, type PropsWithChildren, type ReactElement } from "react";

import { createFormatter, type Formatter } from "@/locales/formatter";
import type { UnitSystem } from "@/lib/units";

export const FormatterContext = createContext<Formatter | null>(null);

/** Reading the locale and constructing Intl formats are native calls, so every row shares them. */
export function FormatterProvider({
  units,
  children,
}: PropsWithChildren<{ units: UnitSystem }>): ReactElement {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () => createFormatter({ units, languageTag, uses24HourClock: uses24hourClock }),
    [units, languageTag, uses24hourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
