import lowerCase from "lodash/lowerCase";

import type { ActivityType } from "../track/model";

/** Matched against lower-case words; the first match wins. Numbers are the codes of older Strava exports. */
const TYPE_PATTERNS: [RegExp, ActivityType][] = [
  [/\b(motor|horse|swim|ski|snow|row|paddl|kayak|canoe|skat|sail)|^(other|16)$/, "other"],
  [/run\b|running|\bjog|treadmill|^9$/, "run"],
  [/ride\b|cycl|bik(e|ing)|\bmtb\b|^(1|17|18)$/, "ride"],
  [/walk|hik(e|ing)|trek|alpine tour|mountaineer|^(4|10)$/, "walk"],
];

/** The names that Runkeeper ("Running 6/1/24 7:02 am") and Strava ("Morning Ride") generate. */
const GENERATED_NAME =
  /^(?:(running|cycling|walking|hiking) \d|(?:morning|lunch|afternoon|evening|night) (run|ride|walk|hike)$)/i;

/** Maps a GPX `type` or a TCX or FIT sport. Returns null for text that names no known sport. */
export function parseActivityType(text: string | undefined): ActivityType | null {
  const normalizedText = lowerCase(text);
  return TYPE_PATTERNS.find(([pattern]) => pattern.test(normalizedText))?.[1] ?? null;
}

/** Only generated names count: "Bull Run loop" can be a ride. */
export function inferActivityTypeFromName(name: string | undefined): ActivityType | null {
  const match = GENERATED_NAME.exec(name ?? "");
  return match && parseActivityType(match[1] ?? match[2]);
}
