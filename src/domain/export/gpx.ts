import escape from 'lodash/escape';

import type { Coordinate } from '../geo';
import { PLACE_KIND_LABELS, type Spot } from '../place';
import type { RoutePoint } from '../route/types';

export const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Ridgebook" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
`;
export const GPX_FOOTER = '</gpx>\n';

const POINTS_PER_CHUNK = 1000;

/** XML 1.0 cannot represent these, not even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** The years 1 to 9999, which `toISOString` writes as a valid `xsd:dateTime`. */
const MIN_TIME_MS = -62_135_596_800_000;
const MAX_TIME_MS = 253_402_300_799_999;

function escapeText(text: string): string {
    return escape(text.replace(NON_XML_CHARACTERS, '')).replace(/\r/g, '&#13;');
}

/** `xsd:decimal` has no exponent, which `String(1e-7)` would write. */
function formatDecimal(value: number, fractionDigitCount: number): string {
    return value.toFixed(fractionDigitCount).replace(/\.?0+$/, '');
}

function formatPosition({ lat, lon }: Coordinate): string {
    // The schema excludes a longitude of +180.
    const lonText = formatDecimal(lon, 7).replace(/^180$/, '-180');
    return `lat="${formatDecimal(lat, 7)}" lon="${lonText}"`;
}

function formatElevation(altM: number | null): string {
    return altM === null ? '' : `<ele>${formatDecimal(altM, 2)}</ele>`;
}

function formatTime(timeMs: number | null): string {
    return timeMs === null || timeMs < MIN_TIME_MS || timeMs > MAX_TIME_MS
        ? ''
        : `<time>${new Date(timeMs).toISOString().replace('.000Z', 'Z')}</time>`;
}

/** Garmin's schema allows 1 to 255. */
function formatHeartRate(heartRateBpm: number | null): string {
    return heartRateBpm === null || heartRateBpm < 1 || heartRateBpm > 255
        ? ''
        : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${heartRateBpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
}

export function formatWaypoint(spot: Spot): string {
    const name = `<name>${escapeText(spot.name)}</name>`;
    const type = `<type>${PLACE_KIND_LABELS[spot.kind].singular}</type>`;
    return `<wpt ${formatPosition(spot)}>${formatElevation(spot.altM)}${name}${type}</wpt>\n`;
}

/** Yields the text of one `trk` element in chunks, so that a long route is never one string. */
export function* generateTrackChunks(title: string, points: RoutePoint[]): Generator<string> {
    let lines = [`<trk><name>${escapeText(title)}</name><type>hiking</type>\n<trkseg>\n`];
    for (const [index, point] of points.entries()) {
        if (index > 0 && point.segmentIndex !== points[index - 1].segmentIndex) {
            lines.push('</trkseg>\n<trkseg>\n');
        }
        const children =
            formatElevation(point.altM) +
            formatTime(point.timeMs) +
            formatHeartRate(point.heartRateBpm);
        lines.push(`<trkpt ${formatPosition(point)}>${children}</trkpt>\n`);
        if (lines.length >= POINTS_PER_CHUNK) {
            yield lines.join('');
            lines = [];
        }
    }
    yield `${lines.join('')}</trkseg>\n</trk>\n`;
}
