import type { Track } from "@/lib/track/model";
import { buildGpxFile, buildRecords, formatGpx, formatGpxSegment } from "@test/fileBuilders";
import { readFile } from "@test/fileFormats";
import { START_MS } from "@test/trackBuilders";

const POINT = '<trkpt lat="47" lon="8"/>';

async function readPoint(content: string): Promise<Track> {
  const point = `<trkpt lat="47" lon="8">${content}</trkpt>`;
  return (await readFile(formatGpx(`<trk><trkseg>${point}</trkseg></trk>`))).track;
}

describe("points", () => {
  it("reads every column", async () => {
    const records = buildRecords(1, { elevationM: 412.5, heartRate: 140, cadence: 85, power: 210 });
    expect((await readFile(buildGpxFile([records]))).track).toEqual({
      latitude: Float64Array.of(47),
      longitude: Float64Array.of(8),
      elevationM: Float64Array.of(412.5),
      timeMs: Float64Array.of(START_MS),
      heartRate: Float64Array.of(140),
      cadence: Float64Array.of(85),
      power: Float64Array.of(210),
      recordedDistanceM: Float64Array.of(NaN),
      segmentStartIndexes: [0],
    });
  });

  it("keeps the values of a track that spans several storage blocks", async () => {
    const records = buildRecords(4100);
    const { track } = await readFile(buildGpxFile([records]));
    expect([...track.latitude]).toEqual(records.map((record) => record.latitude));
  });

  it.each([
    'lat="90.1" lon="8"',
    'lat="47" lon="-181"',
    'lat="NaN" lon="8"',
    'lat=" " lon="8"',
    "",
  ])("drops and counts <trkpt %s>", async (attributes) => {
    const file = await readFile(
      formatGpx(`<trk><trkseg>${POINT}<trkpt ${attributes}/></trkseg></trk>`),
    );
    expect([...file.track.latitude]).toEqual([47]);
    expect(file.warnings).toEqual([{ code: "droppedPoints", count: 1 }]);
  });

  it("keeps a 0/0 point for spike detection to report", async () => {
    const { track } = await readFile(
      buildGpxFile([buildRecords(1, { latitude: 0, longitude: 0 })]),
    );
    expect([...track.latitude]).toEqual([0]);
  });

  it("keeps longitudes on both sides of the antimeridian", async () => {
    const records = [179.9999, 180, -179.9999].map((longitude) => ({ latitude: 1, longitude }));
    const { track } = await readFile(buildGpxFile([records]));
    expect([...track.longitude]).toEqual([179.9999, 180, -179.9999]);
  });

  it("reads a decimal comma", async () => {
    expect((await readPoint("<ele>412,5</ele>")).elevationM[0]).toBe(412.5);
  });

  it.each(["Infinity", "1e999", "NaN", "-32768", ""])(
    "reads elevation %j as missing",
    async (text) => {
      expect((await readPoint(`<ele>${text}</ele>`)).elevationM[0]).toBeNaN();
    },
  );

  it("does not take metadata/time for a point's time", async () => {
    const metadata = "<metadata><time>2024-06-01T10:00:00Z</time></metadata>";
    const { track } = await readFile(formatGpx(`${metadata}<trk><trkseg>${POINT}</trkseg></trk>`));
    expect(track.timeMs[0]).toBeNaN();
  });
});

describe("segments", () => {
  it("does not count empty segments", async () => {
    const { track } = await readFile(buildGpxFile([[], buildRecords(2), [], buildRecords(3), []]));
    expect(track.segmentStartIndexes).toEqual([0, 2]);
  });

  it("keeps segments that overlap in time in document order", async () => {
    const { track } = await readFile(buildGpxFile([buildRecords(2), buildRecords(2)]));
    expect([...track.timeMs]).toEqual([0, 1000, 0, 1000].map((offsetMs) => START_MS + offsetMs));
  });

  it("starts a segment at a track that has no trkseg", async () => {
    const { track } = await readFile(formatGpx(`<trk>${POINT}</trk>`.repeat(2)));
    expect(track.segmentStartIndexes).toEqual([0, 1]);
  });

  it("reads each route as a segment when no track has a point", async () => {
    const route = '<rte><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>';
    const { track } = await readFile(formatGpx(`${route}${route}<trk><trkseg/></trk>`));
    expect(track.segmentStartIndexes).toEqual([0, 2]);
  });

  it("ignores routes when a track has a point", async () => {
    const content = `<rte><rtept lat="1" lon="2"/></rte><trk>${formatGpxSegment(buildRecords(1))}</trk>`;
    expect([...(await readFile(formatGpx(content))).track.latitude]).toEqual([47]);
  });
});

describe("sensors", () => {
  it.each([
    ["heartRate", "<ns3:TrackPointExtension><ns3:hr>90</ns3:hr></ns3:TrackPointExtension>"],
    ["heartRate", "<gpxdata:hr>90</gpxdata:hr>"],
    ["heartRate", "<heartrate/><heartRate>90</heartRate>"],
    ["cadence", "<gpxdata:cadence>90</gpxdata:cadence>"],
    ["cadence", "<wstxns7:cad>89.6</wstxns7:cad>"],
    ["power", "<power>90</power>"],
    ["power", "<gpxpx:PowerInWatts>90</gpxpx:PowerInWatts>"],
    ["power", "<p:PowerExtension><p:PowerInWatts>90</p:PowerInWatts></p:PowerExtension>"],
    ["power", "<t:TrackPointExtension><t:power>90</t:power></t:TrackPointExtension>"],
  ] as const)("reads %s from %s", async (column, extension) => {
    expect((await readPoint(`<extensions>${extension}</extensions>`))[column][0]).toBe(90);
  });

  it.each([
    ["heartRate", [NaN, 100]],
    ["cadence", [0, 100]],
    ["power", [0, 100]],
  ] as const)("reads the %s values 0 and 100 as %p", async (column, expected) => {
    const records = [...buildRecords(1, { [column]: 0 }), ...buildRecords(1, { [column]: 100 })];
    expect([...(await readFile(buildGpxFile([records]))).track[column]]).toEqual(expected);
  });

  it.each(["cadence", "power"] as const)(
    "reads an all-zero %s series as missing",
    async (column) => {
      const { track } = await readFile(buildGpxFile([buildRecords(2, { [column]: 0 })]));
      expect([...track[column]]).toEqual([NaN, NaN]);
    },
  );
});

describe("metadata", () => {
  it("reads the track's name and type and the creator", async () => {
    const bytes = buildGpxFile([buildRecords(1)], "<name> Lake loop </name><type>cycling</type>");
    expect(await readFile(bytes)).toMatchObject({
      format: "gpx",
      name: "Lake loop",
      creator: "Test",
      activityType: "ride",
      warnings: [],
    });
  });

  it.each([
    ["GPX 1.1", "<metadata><author><name>Ann</name></author><name>Tour</name></metadata>"],
    ["GPX 1.0", "<name>Tour</name>"],
  ])("falls back to the document's name in %s", async (_version, metadata) => {
    expect((await readFile(formatGpx(`${metadata}<trk>${POINT}</trk>`))).name).toBe("Tour");
  });

  it("does not take a waypoint's name or a link's type", async () => {
    const waypoint = '<wpt lat="1" lon="2"><name>Hut</name></wpt>';
    const link = '<link href="x"><type>running</type></link>';
    const file = await readFile(formatGpx(`${waypoint}<trk>${link}${POINT}</trk>`));
    expect(file).toMatchObject({ name: null, activityType: null });
  });

  it("takes the activity type from a generated name", async () => {
    const file = await readFile(buildGpxFile([buildRecords(1)], "<name>Evening Hike</name>"));
    expect(file.activityType).toBe("walk");
  });
});
