import { t } from "i18next";
import moment from "moment";

import type { TimeRange } from "@/lib/ranges";
import type { ActivityType } from "@/lib/track/model";
import { isOnFoot } from "@/lib/workout/model";
import { UNIT_LENGTHS_M, type UnitSystem } from "@/lib/units";

/** Below this many kilometers or miles, a distance is shown in meters or feet. */
const MIN_LONG_DISTANCE = 0.1;
/** Slower than this, a pace is too large to mean anything. */
const MIN_PACE_SPEED_MPS = 0.2;
/** Up to this duration, "75 s" reads faster than "1 min 15 s". */
const MAX_PLAIN_SECONDS = 99;

/** From 100 hours, the hour count no longer fits a statistic's column. */
const MIN_DAY_FORMAT_SEC = 100 * 3600;

export interface FormatterOptions {
  units: UnitSystem;
  languageTag: string;
  /** Null follows the locale. */
  uses24HourClock: boolean | null;
}

/** A formatted number and its unit, apart and as one `text`. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

export interface Formatter {
  units: UnitSystem;
  formatInteger(value: number): string;
  formatPercent(fraction: number): string;
  formatDistance(meters: number): Measurement;
  /** Meters or feet: elevations and short lengths. */
  formatLength(meters: number): Measurement;
  /** Pace on foot, speed otherwise. */
  formatSpeed(metersPerSecond: number, activityType: ActivityType): Measurement;
  formatCadence(perMinute: number, activityType: ActivityType): Measurement;
  formatPower(watts: number): Measurement;
  formatHeartRate(beatsPerMinute: number): Measurement;
  formatEnergy(kilocalories: number): Measurement;
  /** "39:21", "1:03:10" or "5 d 3 h". */
  formatElapsedTime(seconds: number): string;
  /** "5 min 6 s": the two largest units. */
  formatDuration(seconds: number): string;
  /** "+44 s" or "−2 h". */
  formatShift(seconds: number): string;
  /** "Sat 9 Jan", with the year unless it is the current one. */
  formatDate(timeMs: number): string;
  formatMonth(timeMs: number): string;
  formatTime(timeMs: number): string;
  formatDateTime(timeMs: number): string;
  /** The end has its date if that differs from the start's. */
  formatTimeRange(range: TimeRange): string;
}

function createMeasurement(value: string, unit: string): Measurement {
  return { value, unit, text: `${value}\u00A0${unit}` };
}

function formatElapsedTime(seconds: number): string {
  if (seconds >= MIN_DAY_FORMAT_SEC) return formatDuration(seconds);
  const duration = moment.duration(Math.round(seconds), "seconds");
  const fields = [Math.floor(duration.asHours()), duration.minutes(), duration.seconds()];
  const [first, ...rest] = fields[0] > 0 ? fields : fields.slice(1);
  return [first, ...rest.map((field) => String(field).padStart(2, "0"))].join(":");
}

function formatDuration(seconds: number): string {
  const total = Math.round(seconds);
  if (total <= MAX_PLAIN_SECONDS) return createMeasurement(String(total), t("units.seconds")).text;
  const parts = [
    { value: Math.floor(total / 86_400), unit: t("units.days") },
    { value: Math.floor((total % 86_400) / 3600), unit: t("units.hours") },
    { value: Math.floor((total % 3600) / 60), unit: t("units.minutes") },
    { value: total % 60, unit: t("units.seconds") },
  ];
  const firstIndex = parts.findIndex((part) => part.value > 0);
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter((part) => part.value > 0)
    .map((part) => createMeasurement(String(part.value), part.unit).text)
    .join(" ");
}

export function createFormatter({
  units,
  languageTag,
  uses24HourClock,
}: FormatterOptions): Formatter {
  const [integer, oneDecimal, twoDecimals] = [0, 1, 2].map(
    (digits) =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const percent = new Intl.NumberFormat(languageTag, { style: "percent" });
  const dayOptions = { day: "numeric", month: "short" } as const;
  const day = new Intl.DateTimeFormat(languageTag, { ...dayOptions, weekday: "short" });
  const dayWithYear = new Intl.DateTimeFormat(languageTag, { ...dayOptions, year: "numeric" });
  const month = new Intl.DateTimeFormat(languageTag, { month: "long", year: "numeric" });
  const time = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
  });

  // Adding 0 turns the -0 that Math.round can return into 0.
  const formatInteger = (value: number): string => integer.format(Math.round(value) + 0);

  function formatLength(meters: number): Measurement {
    const length = meters / UNIT_LENGTHS_M[units].length;
    return createMeasurement(formatInteger(length), t(`units.${units}.length`));
  }

  function formatDistance(meters: number): Measurement {
    const distance = meters / UNIT_LENGTHS_M[units].distance;
    if (distance < MIN_LONG_DISTANCE) return formatLength(meters);
    const format = distance < 100 ? twoDecimals : distance < 1000 ? oneDecimal : integer;
    return createMeasurement(format.format(distance), t(`units.${units}.distance`));
  }

  function formatSpeed(metersPerSecond: number, activityType: ActivityType): Measurement {
    const secondsPerUnit = UNIT_LENGTHS_M[units].distance / metersPerSecond;
    if (!isOnFoot(activityType)) {
      return createMeasurement(oneDecimal.format(3600 / secondsPerUnit), t(`units.${units}.speed`));
    }
    const isMoving = metersPerSecond >= MIN_PACE_SPEED_MPS;
    const pace = isMoving ? formatElapsedTime(secondsPerUnit) : t("common.noValue");
    return createMeasurement(pace, t(`units.${units}.pace`));
  }

  function formatDate(timeMs: number): string {
    const isCurrentYear = new Date(timeMs).getFullYear() === new Date().getFullYear();
    return (isCurrentYear ? day : dayWithYear).format(timeMs);
  }

  function formatDateTime(timeMs: number): string {
    return `${formatDate(timeMs)}, ${time.format(timeMs)}`;
  }

  return {
    units,
    formatInteger,
    formatPercent: (fraction) => percent.format(fraction),
    formatDistance,
    formatLength,
    formatSpeed,
    formatCadence: (perMinute, activityType) =>
      createMeasurement(
        formatInteger(perMinute),
        t(isOnFoot(activityType) ? "units.stepsPerMinute" : "units.revolutionsPerMinute"),
      ),
    formatPower: (watts) => createMeasurement(formatInteger(watts), t("units.watts")),
    formatHeartRate: (rate) => createMeasurement(formatInteger(rate), t("units.beatsPerMinute")),
    formatEnergy: (energy) => createMeasurement(formatInteger(energy), t("units.kilocalories")),
    formatElapsedTime,
    formatDuration,
    formatShift: (seconds) =>
      `${seconds < 0 ? "−" : seconds > 0 ? "+" : ""}${formatDuration(Math.abs(seconds))}`,
    formatDate,
    formatMonth: (timeMs) => month.format(timeMs),
    formatTime: (timeMs) => time.format(timeMs),
    formatDateTime,
    formatTimeRange({ startMs, endMs }) {
      const isOneDay = new Date(startMs).toDateString() === new Date(endMs).toDateString();
      return `${time.format(startMs)} – ${isOneDay ? time.format(endMs) : formatDateTime(endMs)}`;
    },
  };
}

/** Joins the parts of a caption, leaving out those that are absent. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
