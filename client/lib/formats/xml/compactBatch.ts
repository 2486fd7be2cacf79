/** Starts the name of an attribute that stands for a leaf element. No qualified name starts with it. */
export const FOLDED_LEAF_PREFIX = ":";

/** Wrappers and values that producers repeat in every record and that no reader uses. */
const UNREAD_TAG =
  /<\/?(?:[\w.-]+:)?(?:extensions|TrackPointExtension|atemp|speed|course|hAcc|vAcc|Extensions|TPX|Position|Speed)(?:\s[^<>]*)?>/g;
/** A start tag without its ">", and the elements after it that contain only text. */
const START_TAG_WITH_LEAVES = /(<\w[^<>]*[^/<>])>((?:\s*<([\w:.-]+)>[^<"]+<\/\3>)+)/g;
const LEAF = /\s*<([^>]+)>([^<]+)<[^>]+>/g;
const INDENTATION = />\s+</g;

/**
 * Rewrites `batch` to fewer tags, since they dominate fast-xml-parser's time on Hermes. An element's
 * leading leaves become attributes: `<trkpt><ele>4</ele>` becomes `<trkpt :ele="4">`. Markup that
 * the patterns do not match is parsed as it is, with the same result.
 */
export function compactBatch(batch: string): string {
  return batch
    .replace(UNREAD_TAG, "")
    .replace(START_TAG_WITH_LEAVES, foldLeaves)
    .replace(INDENTATION, "><");
}

function foldLeaves(_match: string, startTag: string, leaves: string): string {
  return `${startTag}${leaves.replace(LEAF, ` ${FOLDED_LEAF_PREFIX}$1="$2"`)}>`;
}
