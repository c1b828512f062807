import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/domain/geo';
import type { RoutePoint } from '../../src/domain/route/types';

export const WALK_START_MS = Date.UTC(2025, 4, 14, 8);
const ORIGIN = { lat: 47.5, lon: 11 };

export interface WalkFields extends Partial<RoutePoint> {
    northM?: number;
    eastM?: number;
    elapsedSec?: number;
}

/** By default a level walk northwards, with 10 m and 10 s between points. */
export function buildWalk(
    pointCount: number,
    getFields: (index: number) => WalkFields = () => ({}),
): RoutePoint[] {
    return Array.from({ length: pointCount }, (_value, index) => {
        const {
            northM = index * 10,
            eastM = 0,
            elapsedSec = index * 10,
            ...fields
        } = getFields(index);
        return {
            lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
            lon: ORIGIN.lon + eastM / METERS_PER_DEGREE / Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE),
            altM: 1000,
            timeMs: WALK_START_MS + elapsedSec * 1000,
            heartRateBpm: null,
            segmentIndex: 0,
            ...fields,
        };
    });
}

function buildPointXml({ lat, lon, altM, timeMs, heartRateBpm }: RoutePoint): string {
    const children = [
        altM === null ? '' : `<ele>${altM.toFixed(1)}</ele>`,
        timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`,
        heartRateBpm === null
            ? ''
            : `<extensions><x:TrackPointExtension><x:hr>${heartRateBpm}</x:hr></x:TrackPointExtension></extensions>`,
    ];
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${children.join('')}</trkpt>\n`;
}

/** Writes one segment. `name` and `extraXml` are inserted as XML. */
export function buildTrackXml(name: string, points: RoutePoint[], extraXml = ''): string {
    return `<trk><name>${name}</name>${extraXml}<trkseg>\n${points.map(buildPointXml).join('')}</trkseg></trk>`;
}

export function buildGpx(...elements: string[]): string {
    return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:x="urn:test">
${elements.join('\n')}
</gpx>
`;
}
