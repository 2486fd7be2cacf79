import { t } from "i18next";

import type { Sport } from "@/lib/workout/model";
import type { RepairJob } from "@/services/repair/model";

/** "Run" or "Indoor ride". */
export function getSportName({ sport, isIndoor }: { sport: Sport; isIndoor: boolean }): string {
  return t(isIndoor ? `indoorSports.${sport}` : `sports.${sport}`);
}

export function getJobTitle({ title, subject }: RepairJob): string {
  return title ?? (subject ? getSportName(subject) : t("repairs.untitled"));
}

/** Names the kinds of health data in `items`, separated by commas. */
export function listDataTypes(items: readonly string[]): string {
  const names: Record<string, string> = t("dataTypes", { returnObjects: true });
  return items.map((item) => names[item] ?? item).join(", ");
}
