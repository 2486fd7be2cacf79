import { strToU8 } from "fflate";
import moment from "moment";

/** Leaves room for the date, a counter and the extension within a file system's 255 bytes. */
const MAX_NAME_SIZE_BYTES = 120;
const FALLBACK_NAME = "Route";
const EXTENSION = ".gpx";

/** Reserved on some file system or in a file URI, or invisible: controls and direction overrides. */
const UNSAFE_CHARACTERS =
  /[\x00-\x1f\x7f-\x9f\\/:*?"<>|#%\u2028-\u202e\u2066-\u2069\ud800-\udfff]+/gu;
/** A leading dot hides the file. */
const OUTER_PUNCTUATION = /^[\s.-]+|[\s.-]+$/g;

/** Returns "<name>-<yyyyMMdd>.gpx", with the date in the device's time zone and in Latin digits. */
export function buildExportFileName(name: string, dateMs: number): string {
  const safeName = truncateName(name.replace(UNSAFE_CHARACTERS, "-")).replace(
    OUTER_PUNCTUATION,
    "",
  );
  const date = moment(dateMs).locale("en").format("YYYYMMDD");
  return `${safeName || FALLBACK_NAME}-${date}${EXTENSION}`;
}

/** Returns a `buildExportFileName` that appends "-2", "-3" and so on to names it has returned. */
export function createUniqueFileNameBuilder(): typeof buildExportFileName {
  const countsByName = new Map<string, number>();
  return (name, dateMs) => {
    const fileName = buildExportFileName(name, dateMs);
    // The file systems of macOS and Windows ignore case, and that of macOS also normalization.
    const key = fileName.normalize().toLowerCase();
    const count = (countsByName.get(key) ?? 0) + 1;
    countsByName.set(key, count);
    return count === 1 ? fileName : `${fileName.slice(0, -EXTENSION.length)}-${count}${EXTENSION}`;
  };
}

function truncateName(name: string): string {
  let truncatedName = "";
  for (const character of name) {
    if (strToU8(truncatedName + character).length > MAX_NAME_SIZE_BYTES) break;
    truncatedName += character;
  }
  return truncatedName;
}
