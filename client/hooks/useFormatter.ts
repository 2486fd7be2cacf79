import { useContext } from "react";

import { FormatterContext } from "@/context/FormatterContext";
import type { Formatter } from "@/locales/formatter";

/** Formats values in the user's units, the device's locale and its 12/24-hour setting. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error("useFormatter requires a FormatterProvider.");
  return formatter;
}
