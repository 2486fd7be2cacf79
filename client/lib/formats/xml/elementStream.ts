import { decodeXML } from "entities/decode";
import { XMLParser, type MatcherView } from "fast-xml-parser";

import { ImportError } from "../types";
import { compactBatch, FOLDED_LEAF_PREFIX } from "./compactBatch";

const MAX_NESTING_DEPTH = 64;
const MAX_TEXT_LENGTH = 4096;
const MAX_CACHED_NAME_COUNT = 256;

/** Stands for the document, or for an element that an earlier batch left open. */
const ANCESTOR_TAG = "<ancestor>";
const BATCH_END_NAME = "routemend-batch-end";

/** Values still contain their character references; see `getAttribute`. */
export type XmlAttributes = Record<string, string | undefined>;

const NO_ATTRIBUTES: XmlAttributes = {};

/** Names are local names in lower case. `parentName` is "" for the root. */
export interface ElementHandler {
  onElementStart(name: string, attributes: XmlAttributes, parentName: string): void;
  /** `text` is trimmed and decoded, and is "" for an element with child elements. */
  onElementEnd(name: string, text: string, parentName: string): void;
}

export function getAttribute(attributes: XmlAttributes, name: string): string {
  return decodeText(attributes[name] ?? "");
}

/** Resolves XML's five entities and character references. DOCTYPE entities stay as written. */
function decodeText(rawText: string): string {
  const text = rawText.length > MAX_TEXT_LENGTH ? rawText.slice(0, MAX_TEXT_LENGTH) : rawText;
  return (text.includes("&") ? decodeXML(text) : text).trim();
}

/**
 * Reports the elements of consecutive batches to `handler` as one document. fast-xml-parser reads
 * each batch inside placeholders for the open elements, and its callbacks stand in for a tree.
 */
export class ElementStream<Handler extends ElementHandler> {
  /** Null until the root element starts. */
  handler: Handler | null = null;
  /** Starts with "" for the document. */
  private readonly openNames = [""];
  /** Text of the innermost open element; null once it has a child. */
  private leafText: string | null = null;
  private remainingAncestorCount = 0;
  private foldedLeaves: { name: string; text: string }[] = [];
  private readonly localNames = new Map<string, string>();
  private readonly createHandler: (rootName: string) => Handler;

  private readonly parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: "",
    parseTagValue: false,
    processEntities: false,
    trimValues: false,
    jPath: false,
    // Runs for each attribute in order, repeated names included, before updateTag.
    attributeValueProcessor: (name, text) => {
      if (name[0] === FOLDED_LEAF_PREFIX) this.foldedLeaves.push({ name, text });
      return null;
    },
    updateTag: (name, path, attributes) => {
      this.handleTag(name, (path as MatcherView).getDepth(), attributes);
      return false;
    },
    tagValueProcessor: (_name, text, path) => {
      this.handleText(text, (path as MatcherView).getDepth());
      return "";
    },
  });

  constructor(createHandler: (rootName: string) => Handler) {
    this.createHandler = createHandler;
  }

  get hasOpenElements(): boolean {
    return this.openNames.length > 1;
  }

  /** `batch` comes from BatchSplitter. */
  parseBatch(batch: string): void {
    this.remainingAncestorCount = this.openNames.length;
    const ancestors = ANCESTOR_TAG.repeat(this.remainingAncestorCount);
    try {
      this.parser.parse(`${ancestors}${compactBatch(batch)}<${BATCH_END_NAME}/>`);
    } catch (cause) {
      if (cause instanceof ImportError) throw cause;
      throw new ImportError("malformedXml", `The XML is not well-formed: ${cause}`, { cause });
    }
  }

  /** `depth` counts the tag itself and the document. */
  private handleTag(qualifiedName: string, depth: number, attributes: XmlAttributes): void {
    if (this.remainingAncestorCount > 0) {
      this.remainingAncestorCount--;
      return;
    }
    this.closeElements(depth - 1);
    if (qualifiedName === BATCH_END_NAME) return;
    if (depth - 1 > MAX_NESTING_DEPTH) {
      throw new ImportError("nestingTooDeep", `Elements nest over ${MAX_NESTING_DEPTH} deep.`, {
        details: { maxDepth: MAX_NESTING_DEPTH },
      });
    }
    const name = this.getLocalName(qualifiedName);
    this.handler ??= this.createHandler(name);
    this.handler.onElementStart(name, attributes, this.openNames[depth - 2]);
    this.openNames.push(name);
    this.leafText = "";
    if (this.foldedLeaves.length > 0) this.reportFoldedLeaves(this.handler, name);
  }

  private reportFoldedLeaves(handler: Handler, parentName: string): void {
    for (let index = 0; index < this.foldedLeaves.length; index++) {
      const leaf = this.foldedLeaves[index];
      const name = this.getLocalName(leaf.name);
      handler.onElementStart(name, NO_ATTRIBUTES, parentName);
      handler.onElementEnd(name, decodeText(leaf.text), parentName);
    }
    this.foldedLeaves = [];
    this.leafText = null;
  }

  private getLocalName(qualifiedName: string): string {
    const cachedName = this.localNames.get(qualifiedName);
    if (cachedName) return cachedName;
    const name = qualifiedName.slice(qualifiedName.lastIndexOf(":") + 1).toLowerCase();
    if (this.localNames.size < MAX_CACHED_NAME_COUNT) this.localNames.set(qualifiedName, name);
    return name;
  }

  private handleText(text: string, depth: number): void {
    if (this.leafText === null || depth !== this.openNames.length) return;
    if (this.leafText.length < MAX_TEXT_LENGTH) this.leafText += text;
  }

  /** The parser has no callback for end tags; the depth of the next tag implies them. */
  private closeElements(depth: number): void {
    if (depth < 1) throw new ImportError("malformedXml", "An end tag has no start tag.");
    const { openNames } = this;
    while (openNames.length > depth) {
      const name = openNames.pop() as string;
      const text = this.leafText ? decodeText(this.leafText) : "";
      this.leafText = null;
      this.handler?.onElementEnd(name, text, openNames[openNames.length - 1]);
    }
  }
}
