/** Starts the name of an attribute that stands for a leaf element. No qualified name starts with it. */
export const FOLDED_LEAF_PREFIX = ":";

/** Wrappers that producers repeat in every record and that no reader uses. */
const WRAPPER_TAG =
  /<\/?(?:[\w.-]+:)?(?:[eE]xtensions|TrackPointExtension|TPX|Position)(?:\s[^<>]*)?>\s*/g;
/** A start tag without its ">", the text-only elements after it, and an end tag if one follows. */
const ELEMENT_WITH_LEAVES =
  /(<\w[^<>]*[^/<>])>\s*((?:<([\w:.-]+)>[^<"]+<\/\3>\s*)+)(<\/[\w:.-]+>\s*)?/g;
const INDENTATION = />\s+</g;

/**
 * Rewrites `batch` to fewer tags, since they dominate fast-xml-parser's time on Hermes. An element's
 * leading leaves become attributes: `<trkpt><ele>4</ele></trkpt>` becomes `<trkpt :ele="4"/>`.
 * Markup that the patterns do not match is parsed as it is, with the same result.
 */
export function compactBatch(batch: string): string {
  return batch
    .replace(WRAPPER_TAG, "")
    .replace(ELEMENT_WITH_LEAVES, foldLeaves)
    .replace(INDENTATION, "><");
}

function foldLeaves(
  _match: string,
  startTag: string,
  leaves: string,
  _lastLeafName: string,
  endTag: string | undefined,
): string {
  // Every odd part is "name>text". On Hermes this takes less time than a nested pattern.
  const parts = leaves.split("<");
  let tag = startTag;
  for (let index = 1; index < parts.length; index += 2) {
    tag += ` ${FOLDED_LEAF_PREFIX}${parts[index].replace(">", '="')}"`;
  }
  return tag + (endTag ? "/>" : ">");
}
