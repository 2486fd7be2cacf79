import { createContext } from "react";

import type { Units } from "@/locales/formatter";

export const UnitsContext = createContext<Units>("metric");
