export type BinaryFormat = "gzip" | "fit" | "zip" | "image";

const SIGNATURES: { format: BinaryFormat; offset: number; text: string }[] = [
  { format: "fit", offset: 8, text: ".FIT" },
  { format: "gzip", offset: 0, text: "\x1f\x8b" },
  { format: "zip", offset: 0, text: "PK\x03\x04" },
  { format: "image", offset: 0, text: "\xff\xd8\xff" },
  { format: "image", offset: 0, text: "\x89PNG" },
  { format: "image", offset: 0, text: "GIF8" },
  { format: "image", offset: 0, text: "II*\x00" },
  { format: "image", offset: 0, text: "MM\x00*" },
  { format: "image", offset: 8, text: "WEBP" },
  { format: "image", offset: 4, text: "ftyphei" },
  { format: "image", offset: 4, text: "ftypmif1" },
  { format: "image", offset: 4, text: "ftypavif" },
];

/** Returns null for content with none of the known signatures, which includes all text. */
export function detectBinaryFormat(bytes: Uint8Array): BinaryFormat | null {
  const signature = SIGNATURES.find(({ offset, text }) =>
    [...text].every((character, index) => bytes[offset + index] === character.charCodeAt(0)),
  );
  return signature?.format ?? null;
}
