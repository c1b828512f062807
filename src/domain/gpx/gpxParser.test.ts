import fc from 'fast-check';
import chunk from 'lodash/chunk';

import { buildGpx, buildTrackXml, buildWalk } from '../../../test/support/gpxFixtures';
import { decodeChunks } from './decoding';
import { createGpxParser } from './gpxParser';
import { REFUSALS } from './refusals';

function parseChunks(chunks) {
    const parser = decodeChunks(createGpxParser());
    chunks.forEach((bytes) => parser.write(Uint8Array.from(bytes)));
    return parser.end();
}

const parseGpx = (content) => parseChunks([Buffer.from(content)]);
const buildNamedGpx = (name) => buildGpx(buildTrackXml(name, buildWalk(2)));

function parsePoint(childrenXml, attributes = 'lat="47.5" lon="11"') {
    const xml = buildGpx(`<trk><trkseg><trkpt ${attributes}>${childrenXml}</trkpt></trkseg></trk>`);
    return parseGpx(xml).tracks[0].points[0];
}

describe('structure', () => {
    test('reads GPX 1.0, whose name is a child of the root', () => {
        const document = parseGpx(`<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">
            <name>Ridge</name><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`);
        expect(document).toMatchObject({
            name: 'Ridge',
            tracks: [{ points: [{ lat: 1, lon: 2 }] }],
        });
    });

    test('reads any namespace prefix', () => {
        const xml = buildNamedGpx('Ridge');
        const prefixedXml = xml.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns=', 'xmlns:g=');
        expect(parseGpx(prefixedXml)).toEqual(parseGpx(xml));
    });

    test('takes no name from an author, a link or a point', () => {
        const document = parseGpx(
            buildGpx(`<metadata><author><name>Ann</name></author></metadata>
                <rte><rtept lat="1" lon="2"><name>Turn left</name></rtept></rte>`),
        );
        expect(document).toMatchObject({ name: '', tracks: [{ name: '' }] });
    });

    test('numbers only the segments that have points', () => {
        const segmentXml = '<trkseg/><trkseg><trkpt lat="1" lon="2"/></trkseg>';
        const [{ points }] = parseGpx(buildGpx(`<trk>${segmentXml}${segmentXml}</trk>`)).tracks;
        expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 1]);
    });

    test.each([
        ['the route when no track has points', [], 'Plan'],
        ['no route when a track has points', buildWalk(2), 'Walk'],
    ])('takes %s', (_name, points, expectedName) => {
        const routeXml = '<rte><name>Plan</name><rtept lat="1" lon="2"/></rte>';
        const { tracks } = parseGpx(buildGpx(routeXml, buildTrackXml('Walk', points)));
        expect(tracks.map(({ name }) => name)).toEqual([expectedName]);
    });

    test('gives the same result wherever the chunks are cut', () => {
        const track = buildTrackXml('Žbevnica &amp; <![CDATA[🏔 <top>]]>', buildWalk(5));
        const bytes = [...Buffer.from(buildGpx('<!-- <trk> -->', track))];
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 200 }), (size) => {
                const chunks = [bytes.slice(0, 50), ...chunk(bytes.slice(50), size)];
                expect(parseChunks(chunks)).toEqual(parseChunks([bytes]));
            }),
        );
    });
});

describe('text', () => {
    const declare = (encoding, name) => buildNamedGpx(name).replace('UTF-8', encoding);

    test.each([
        ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${declare('UTF-8', 'Höhe')}`)],
        ['ISO-8859-1', Buffer.from(declare('ISO-8859-1', 'Höhe'), 'latin1')],
        ['UTF-16LE', Buffer.from(`\ufeff${declare('UTF-16', 'Höhe')}`, 'utf16le')],
        ['UTF-16BE', Buffer.from(`\ufeff${declare('UTF-16', 'Höhe')}`, 'utf16le').swap16()],
        ['UTF-8 that claims to be UTF-16', Buffer.from(declare('utf-16', 'Höhe'))],
    ])('decodes %s', (_name, bytes) => {
        expect(parseGpx(bytes).tracks[0].name).toBe('Höhe');
    });

    test('decodes windows-1251', () => {
        const bytes = Buffer.from(declare('windows-1251', '\xc3\xee\xf0\xe0'), 'latin1');
        expect(parseGpx(bytes).tracks[0].name).toBe('Гора');
    });

    test('names an unknown encoding', () => {
        expect(() => parseGpx(declare('EBCDIC', 'Ridge'))).toThrow('EBCDIC');
    });

    test.each([
        ['Up &amp; down &lt;3', 'Up & down <3'],
        ['&#72;&#xF6;he &#x1F3D4; &#127956;', 'Höhe 🏔 🏔'],
        ['&amp;#127956;', '&#127956;'],
        ['<![CDATA[A &amp; <B>]]> C', 'A &amp; <B> C'],
    ])('reads the name %s', (xml, expectedName) => {
        expect(parseGpx(buildNamedGpx(xml)).tracks[0].name).toBe(expectedName);
    });

    test('expands no DTD entity', () => {
        const doctype =
            '<!DOCTYPE gpx [<!ENTITY a "text"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "c.txt">]>';
        const xml = buildNamedGpx('&b;&c;').replace('<gpx', `${doctype}<gpx`);
        expect(parseGpx(xml).tracks[0].name).toBe('&b;&c;');
    });
});

describe('points', () => {
    test.each([
        '2025-05-14T08:00:00Z',
        '2025-05-14T08:00:00.0000000Z',
        '2025-05-14T10:00:00+02:00',
        '2025-05-14T10:00:00.000+0200',
        '2025-05-14T01:00:00-07',
        '2025-05-14T08:00:00',
        '\n  2025-05-14 08:00:00Z\n',
    ])('reads the time %j', (text) => {
        expect(parsePoint(`<time>${text}</time>`).timeMs).toBe(Date.UTC(2025, 4, 14, 8));
    });

    test.each(['', '01/02/2025', '2025-13-45T08:00:00Z'])('does not guess the time %j', (text) => {
        expect(parsePoint(`<time>${text}</time>`).timeMs).toBeNull();
    });

    test.each([
        ['0', 0],
        [' -12.5 ', -12.5],
        ['1234,5', 1234.5],
        ['', null],
        ['NaN', null],
    ])('reads the altitude %j as %s', (text, expectedAltM) => {
        expect(parsePoint(`<ele>${text}</ele>`).altM).toBe(expectedAltM);
    });

    test.each([
        '<ns3:TrackPointExtension><ns3:hr>142</ns3:hr></ns3:TrackPointExtension>',
        '<gpxdata:hr>142</gpxdata:hr>',
        '<heartrate>142</heartrate>',
    ])('reads the heart rate in %s', (xml) => {
        expect(parsePoint(`<extensions>${xml}</extensions>`).heartRateBpm).toBe(142);
    });

    test.each(['lat="91" lon="0"', 'lat="" lon="1"', 'lon="1"'])(
        'leaves out a point with %s',
        (attributes) => {
            expect(parsePoint('', attributes)).toBeUndefined();
        },
    );
});

describe('refusals', () => {
    test.each([
        ['blank text', ' \n', REFUSALS.empty],
        ['CSV', 'lat,lon\n1,2', REFUSALS.notGpx],
        ['KML', '<?xml version="1.0"?><kml><Document/></kml>', REFUSALS.notGpx],
        ['a web page', '<!DOCTYPE html><html><p>Sign in', REFUSALS.notGpx],
        ['a zip archive', 'PK\x03\x04<gpx/>', REFUSALS.compressed],
        ['mismatched tags', '<gpx><trk></trkseg></gpx>', REFUSALS.damaged],
        ['endless nesting', `<gpx>${'<a>'.repeat(200)}`, REFUSALS.damaged],
    ])('refuses %s', (_name, content, expectedMessage) => {
        expect(() => parseGpx(content)).toThrow(expectedMessage);
    });

    test('refuses a file that is cut anywhere inside the root element', () => {
        const xml = buildNamedGpx('<![CDATA[Ridge]]>').trim();
        for (let length = xml.indexOf('<trk>'); length < xml.length; length++) {
            expect(() => parseGpx(xml.slice(0, length))).toThrow(REFUSALS.truncated);
        }
    });

    test('refuses a token that never ends, before the file does', () => {
        const parser = createGpxParser();
        parser.write('<gpx><!--');
        parser.write('x'.repeat(5_000_000));
        expect(() => parser.write('x')).toThrow(REFUSALS.damaged);
    });
});
