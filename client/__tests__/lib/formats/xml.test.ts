import { formatGpx } from "@test/fileBuilders";
import { readFile } from "@test/fileFormats";

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const DOCUMENT = formatGpx(
  "<trk><name>Côte &amp; forêt</name><trkseg>" +
    '<trkpt lat="47.5" lon="8.5"><time>2024-06-01T12:00:00+02:00</time>' +
    "<extensions><hr>140</hr></extensions></trkpt>" +
    '<trkpt lat="47.6" lon="8.6"></trkpt></trkseg></trk>',
);
const DECOY = '</trkseg><trkpt lat="1" lon="1"/>';

function declareEncoding(encoding: string): string {
  return DOCUMENT.replace("UTF-8", encoding);
}

const SPELLINGS: Record<string, string | Uint8Array> = {
  "a UTF-8 byte order mark": `\ufeff${DOCUMENT}`,
  "UTF-16LE": Buffer.from(`\ufeff${declareEncoding("UTF-16")}`, "utf16le"),
  "UTF-16BE": Buffer.from(`\ufeff${declareEncoding("UTF-16")}`, "utf16le").swap16(),
  "UTF-16 without a byte order mark": Buffer.from(declareEncoding("UTF-16"), "utf16le"),
  "ISO-8859-1": Buffer.from(declareEncoding("ISO-8859-1"), "latin1"),
  "a byte order mark that contradicts the declaration": `\ufeff${declareEncoding("ISO-8859-1")}`,
  "UTF-8 declared as UTF-16": declareEncoding("UTF-16"),
  "no declaration": DOCUMENT.replace(DECLARATION, ""),
  "leading blank lines": `\n\n${DOCUMENT}`,
  "prefixed elements": DOCUMENT.replace(/<(\/?)(?=\w)/g, "<$1g:"),
  comments: DOCUMENT.replaceAll("><", `><!-- ${DECOY} <![CDATA[ --><`),
  "a comment inside a value": DOCUMENT.replace("140", "1<!-- x -->40"),
  CDATA: DOCUMENT.replace(/Côte &amp; forêt/, "<![CDATA[Côte & forêt]]>").replace(
    "140",
    "<![CDATA[140]]>",
  ),
  "markup inside CDATA": DOCUMENT.replace(
    "<trkseg>",
    `<desc><![CDATA[<!--${DECOY}]]></desc><trkseg>`,
  ),
  "a processing instruction": DOCUMENT.replace("<trkseg>", `<trkseg><?note it's ${DECOY}?>`),
  "character references": DOCUMENT.replace("ô", "&#244;")
    .replace("+", "&#x2B;")
    .replace("47.5", "47&#46;5"),
  "an unescaped ampersand": DOCUMENT.replace("&amp;", "&"),
  "single quotes": DOCUMENT.replaceAll('"', "'"),
  "another attribute order": DOCUMENT.replace(/(lat="\S+") (lon="[^"]+")/g, "$2 $1"),
  "> in an attribute": DOCUMENT.replaceAll("<trkpt", '<trkpt note="a > b"'),
  "whitespace inside tags": DOCUMENT.replace(/(?<!\?)>/g, "\r\n>").replace(
    /(lat|lon)=/g,
    "\t$1 = ",
  ),
  "whitespace around values": DOCUMENT.replaceAll(">", ">\n  "),
  "a second time element": DOCUMENT.replace("<hr>", "<time>1999-01-01T00:00:00Z</time><hr>"),
  "a child element named lat": DOCUMENT.replace("<time>", "<lat>1</lat><time>"),
  "quotes in a point's text": DOCUMENT.replace("<time>", `<cmt>"a" lat='1'</cmt><time>`),
  "an unread value before a sensor": DOCUMENT.replace("<hr>", "<atemp>21</atemp><hr>"),
  "attributes on values": DOCUMENT.replace("<hr>", '<hr unit="bpm">'),
  "self-closing points": DOCUMENT.replace('"></trkpt>', '"/>'),
  "a DOCTYPE": DOCUMENT.replace("<gpx", '<!DOCTYPE gpx SYSTEM "gpx.dtd"><gpx'),
  "a DOCTYPE subset": DOCUMENT.replace("<gpx", `<!DOCTYPE gpx [<!ENTITY a '${DECOY}'> ] ><gpx`),
  "a 40 KB description": DOCUMENT.replace("<trkseg>", `<desc>${"A".repeat(40_000)}</desc><trkseg>`),
  "trailing NUL bytes": `${DOCUMENT}\0\0\0`,
};

describe.each([undefined, 7])("with a batch size of %s", (batchSizeBytes) => {
  it.each(Object.keys(SPELLINGS))("reads the same file with %s", async (spelling) => {
    expect(await readFile(SPELLINGS[spelling], batchSizeBytes)).toEqual(await readFile(DOCUMENT));
  });
});

it("decodes the name of the reference document", async () => {
  expect((await readFile(DOCUMENT)).name).toBe("Côte & forêt");
});

it("does not decode entities inside CDATA", async () => {
  const file = await readFile(DOCUMENT.replace("Côte &amp; forêt", "<![CDATA[<b>&amp;</b>]]>"));
  expect(file.name).toBe("<b>&amp;</b>");
});

it("does not expand a DOCTYPE entity", async () => {
  const text = DOCUMENT.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx');
  expect((await readFile(text.replace("Côte &amp; forêt", "&a;"))).name).toBe("&a;");
});

describe("a truncated document", () => {
  const secondPointIndex = DOCUMENT.lastIndexOf("<trkpt");

  it.each(["", "<trk", '<trkpt lat="4', '<trkpt lat="1" lon="2"><ele>4', "<!-- not", "\0\0"])(
    "yields its complete points when it ends with %j",
    async (ending) => {
      const file = await readFile(DOCUMENT.slice(0, secondPointIndex) + ending);
      expect([...file.track.latitude]).toEqual([47.5]);
      expect(file.warnings).toEqual([{ code: "truncatedFile" }]);
    },
  );

  it("is malformed when it ends before its first complete point", async () => {
    const text = DOCUMENT.slice(0, DOCUMENT.indexOf("</time>"));
    await expect(readFile(text)).rejects.toMatchObject({ code: "malformedXml" });
  });
});

it.each([
  ["a point without an end tag", DOCUMENT.replace("</trkpt>", "")],
  ["a name without an end tag", DOCUMENT.replace("</name>", "")],
  ["a surplus end tag", DOCUMENT.replace("</time>", "</time></time>")],
  ["an attribute without a closing quote", DOCUMENT.replace('lon="8.6"', 'lon="8.6')],
])("refuses %s", async (_fault, text) => {
  await expect(readFile(text)).rejects.toMatchObject({ code: "malformedXml" });
});
