import { common, units } from "./common";
import { drawing } from "./drawing";

export const en = { common, units, drawing } as const;
