import { useCalendars, Weekday } from "expo-localization";
import moment from "moment";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";

/** Returns a function that gives the heading for a start time: a recent week, or the month. */
export function useGroupTitle(): (startMs: number) => string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const [{ firstWeekday }] = useCalendars();
  // Weekday counts from 1 for Sunday, and moment from 0.
  const daysIntoWeek = (moment().day() + 8 - (firstWeekday ?? Weekday.MONDAY)) % 7;
  const thisWeek = moment().subtract(daysIntoWeek, "days").startOf("day");
  const lastWeek = thisWeek.clone().subtract(1, "week");
  const monthTitles = new Map<number, string>();

  return (startMs) => {
    if (startMs >= thisWeek.valueOf()) return t("workouts.thisWeek");
    if (startMs >= lastWeek.valueOf()) return t("workouts.lastWeek");
    // Formatting is a native call on Hermes, so it runs once per month and not once per workout.
    const date = new Date(startMs);
    const monthIndex = date.getFullYear() * 12 + date.getMonth();
    const title = monthTitles.get(monthIndex) ?? formatMonth(startMs);
    monthTitles.set(monthIndex, title);
    return title;
  };
}
