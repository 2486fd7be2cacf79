import { t } from "i18next";
import groupBy from "lodash/groupBy";
import moment from "moment";

import type { Formatter } from "@/locales/formatter";
import type { WorkoutListItem } from "@/services/workouts/model";

export interface WorkoutGroup {
  title: string;
  items: WorkoutListItem[];
}

/** Groups by this week, last week and then month. `firstWeekday` counts from 1 for Sunday. */
export function groupWorkouts(
  items: WorkoutListItem[],
  firstWeekday: number,
  formatter: Formatter,
): WorkoutGroup[] {
  const daysIntoWeek = (moment().day() + 8 - firstWeekday) % 7;
  const thisWeek = moment().subtract(daysIntoWeek, "days").startOf("day");
  const lastWeek = thisWeek.clone().subtract(1, "week");

  const groups = groupBy(items, ({ workout: { startMs } }) => {
    if (startMs >= thisWeek.valueOf()) return "thisWeek";
    if (startMs >= lastWeek.valueOf()) return "lastWeek";
    const date = new Date(startMs);
    return `${date.getFullYear()}-${date.getMonth()}`;
  });
  return Object.entries(groups).map(([key, groupItems]) => ({
    title:
      key === "thisWeek" || key === "lastWeek"
        ? t(`workouts.${key}`)
        : formatter.formatMonth(groupItems[0].workout.startMs),
    items: groupItems,
  }));
}
