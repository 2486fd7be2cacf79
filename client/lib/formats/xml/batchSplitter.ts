import escape from "lodash/escape";

/** A longer run after the last "<" is text, such as an embedded image, and is not held back. */
const MAX_TAG_LENGTH = 16 * 1024;
const MAX_TERMINATOR_LENGTH = 16;

const SECTION_OPENER = /<(?:!--|!\[CDATA\[|\?|!DOCTYPE[^<>[]*\[)/;
const COMPLETE_TAG = /^<(?:[^"'>]|"[^"]*"|'[^']*')*>/;

/** Markup in which "<" does not start a tag. */
interface Section {
  terminator: RegExp;
  isText: boolean;
}

const SECTIONS_BY_OPENER: Record<string, Section | undefined> = {
  "<!--": { terminator: /-->/, isText: false },
  "<![CDATA[": { terminator: /]]>/, isText: true },
  "<?": { terminator: /\?>/, isText: false },
};
const DOCTYPE_SUBSET: Section = { terminator: /]\s*>/, isText: false };

/**
 * Turns arbitrary chunks of an XML document into batches that never end inside a tag. Comments,
 * processing instructions and DOCTYPE declarations are removed and CDATA becomes escaped text,
 * so every "<" in a batch starts a tag.
 */
export class BatchSplitter {
  private pendingText = "";
  private section: Section | null = null;

  /** Returns the text that is complete once `chunk` is appended. */
  takeBatch(chunk: string): string {
    this.pendingText += chunk;
    let batch = "";
    let previousSection;
    do {
      previousSection = this.section;
      batch += this.section ? this.takeSection(this.section) : this.takeElements();
    } while (this.section !== previousSection);
    return batch;
  }

  /** Returns the document's last tag, or "" if the document ends inside it. */
  takeFinalBatch(): string {
    return this.section ? "" : (COMPLETE_TAG.exec(this.pendingText)?.[0] ?? "");
  }

  private takeElements(): string {
    const opener = SECTION_OPENER.exec(this.pendingText);
    if (opener) {
      this.section = SECTIONS_BY_OPENER[opener[0]] ?? DOCTYPE_SUBSET;
      return this.takeText(opener.index, opener[0].length);
    }
    const { length } = this.pendingText;
    const lastTagIndex = this.pendingText.lastIndexOf("<");
    const canBeIncomplete = lastTagIndex >= 0 && length - lastTagIndex <= MAX_TAG_LENGTH;
    return this.takeText(canBeIncomplete ? lastTagIndex : length);
  }

  private takeSection({ terminator, isText }: Section): string {
    const match = terminator.exec(this.pendingText);
    if (match) this.section = null;
    const content = match
      ? this.takeText(match.index, match[0].length)
      : this.takeText(Math.max(0, this.pendingText.length - MAX_TERMINATOR_LENGTH));
    return isText ? escape(content) : "";
  }

  private takeText(length: number, discardedLength = 0): string {
    const text = this.pendingText.slice(0, length);
    this.pendingText = this.pendingText.slice(length + discardedLength);
    return text;
  }
}
