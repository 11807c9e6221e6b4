import { readGpx } from './readGpx';

const START_MS = Date.UTC(2026, 5, 7, 8, 30);
const TIME = '<time>2026-06-07T08:30:00Z</time>';

const readText = (text: string) => readGpx(new TextEncoder().encode(text));
const formatPoint = (content = TIME, lat = 48.62) =>
  `<trkpt lat="${lat}" lon="8.21">${content}</trkpt>`;
const formatGpx = (points: string, name = 'Pass') =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n<trk><name>${name}</name>\n<trkseg>\n${points}\n</trkseg></trk></gpx>`;
const readFixes = async (points: string) => (await readText(formatGpx(points))).recording.fixes;

describe('a point', () => {
  it('has the elevation, speed and course of GPX 1.0', async () => {
    const fixes = await readFixes(
      formatPoint(`<ele>-6.4</ele>${TIME}<course>91.5</course><speed>10.4</speed>`),
    );

    expect(fixes).toEqual([
      {
        t: START_MS,
        lat: 48.62,
        lon: 8.21,
        altM: -6.4,
        speedMs: 10.4,
        headingDeg: 91.5,
        accuracyM: null,
      },
    ]);
  });

  it.each([
    '<gpxtpx:TrackPointExtension><gpxtpx:speed>12.5</gpxtpx:speed></gpxtpx:TrackPointExtension>',
    '<osmand:speed>12.5</osmand:speed>',
    '<speed> 12.5 </speed>',
  ])('has the speed of the extension %s', async (extension) => {
    expect(
      await readFixes(formatPoint(`${TIME}<extensions>${extension}</extensions>`)),
    ).toMatchObject([{ speedMs: 12.5 }]);
  });

  it('has no elevation when the element is missing or empty', async () => {
    expect(await readFixes(formatPoint() + formatPoint(`<ele/>${TIME}`))).toMatchObject([
      { altM: null },
      { altM: null },
    ]);
  });

  it.each([
    ['2026-06-07T08:30:00', 0],
    ['2026-06-07T10:30:00+02:00', 0],
    ['2026-06-07T03:00:00-0530', 0],
    ['\n  2026-06-07T08:30:00.2500000Z\n', 250],
  ])('has the time %j', async (text, offsetMs) => {
    expect(await readFixes(formatPoint(`<time>${text}</time>`))).toMatchObject([
      { t: START_MS + offsetMs },
    ]);
  });

  it('is spread over its second when it shares a timestamp with others', async () => {
    const fixes = await readFixes(
      [1, 2, 3, 4].map((step) => formatPoint(TIME, 48 + step / 1e4)).join(''),
    );

    expect(fixes.map(({ t }) => t - START_MS)).toEqual([0, 250, 500, 750]);
  });
});

describe('a document', () => {
  it('gives the points of every track and segment, and no waypoint', async () => {
    const segment = `<trkseg>${formatPoint()}</trkseg>`;
    const waypoint = `<wpt lat="1" lon="1"><name>Lap</name>${TIME}</wpt>`;

    const gpx = await readText(
      `<gpx>${waypoint}<trk>${segment}${segment}</trk><trk><name>B</name>${segment}</trk></gpx>`,
    );

    expect(gpx.name).toBe('B');
    expect(gpx.recording.fixes).toHaveLength(3);
  });

  it.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['blank space before its declaration', (text) => `\n  ${text}`],
    ['a line break between all tags', (text) => text.replaceAll('><', '>\n\t<')],
    ['a namespace prefix', (text) => text.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ])('gives the same result with %s', async (_, rewrite) => {
    const text = formatGpx(formatPoint(`<ele>400</ele>${TIME}`));

    expect(await readText(rewrite(text))).toEqual(await readText(text));
  });

  it('keeps a multi-byte name that spans several chunks', async () => {
    const name = '峠'.repeat(20_000);

    expect((await readText(formatGpx(formatPoint(), name))).name).toBe(name);
  });
});

describe('a rejected file', () => {
  it.each([
    ['an empty file', '', 'notXml'],
    ['plain text', 'lat,lon\n48.62,8.21', 'notXml'],
    ['a truncated file', formatGpx(formatPoint()).slice(0, -20), 'notXml'],
    ['another XML format', '<kml><Document/></kml>', 'notGpx'],
    ['a planned route', '<gpx><rte><rtept lat="48" lon="8"/></rte></gpx>', 'noTrackPoints'],
    ['a track without times', formatGpx(formatPoint('<ele>400</ele>')), 'noTimedPoints'],
    [
      'a declared entity',
      `<!DOCTYPE gpx [<!ENTITY a "text">]><gpx><trk><name>&a;</name></trk></gpx>`,
      'notXml',
    ],
  ])('names the problem of %s', async (_, text, problem) => {
    await expect(readText(text)).rejects.toMatchObject({ problem });
  });

  it('names the limit when it is over 50 MB', async () => {
    await expect(readGpx(new Uint8Array(50 * 1024 * 1024 + 1))).rejects.toMatchObject({
      problem: 'tooLarge',
      message: expect.stringContaining('50 MB'),
    });
  });
});
