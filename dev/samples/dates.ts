import moment from "moment";

/** Returns the local `clockTime` ("07:30:00") on the day `daysAgo` before that of `todayMs`. */
export function getStartMs(todayMs: number, daysAgo: number, clockTime: string): number {
  return moment(todayMs)
    .subtract(daysAgo, "days")
    .startOf("day")
    .add(moment.duration(clockTime))
    .valueOf();
}
