import { UserFacingError } from '../errors';
import { isValidCoordinate } from '../geo';
import type { RoutePoint } from '../route/types';
import { MAX_POINT_COUNT, MAX_TRACK_COUNT, REFUSALS } from './refusals';
import type { GpxDocument, GpxTrack, GpxWaypoint } from './types';
import { parseNumber, parseTimeMs } from './values';

type Attributes = Record<string, string | undefined>;

/** Names have no namespace prefix. The `gpx` element has depth 1. */
export interface DocumentBuilder {
    openElement(name: string, depth: number, getAttributes: () => Attributes): void;
    closeElement(name: string, depth: number, text: string): void;
    getDocument(): GpxDocument;
}

function createPoint(attributes: Attributes, segmentIndex: number): RoutePoint {
    return {
        lat: parseNumber(attributes.lat) ?? NaN,
        lon: parseNumber(attributes.lon) ?? NaN,
        altM: null,
        timeMs: null,
        heartRateBpm: null,
        segmentIndex,
    };
}

function setPointField(point: RoutePoint, name: string, isChild: boolean, text: string): void {
    if (name === 'ele' && isChild) {
        point.altM = parseNumber(text);
    } else if (name === 'time' && isChild) {
        point.timeMs = parseTimeMs(text);
    } else if (name === 'hr' || name === 'heartrate' || name === 'heart_rate') {
        point.heartRateBpm = parseNumber(text);
    }
}

function setTrackField(track: GpxTrack, name: string, isChild: boolean, text: string): void {
    if (name === 'name' && isChild) {
        track.name = text;
    } else if (name === 'desc' && isChild) {
        track.description = text;
    } else if (
        name === 'Distance' ||
        name === 'Ascent' ||
        name === 'Descent' ||
        name === 'Calories'
    ) {
        track.statistics[name] = parseNumber(text);
    }
}

function isNonEmpty(track: GpxTrack): boolean {
    return track.points.length + track.invalidPointCount > 0;
}

/** Collects the elements that Ridgebook uses, from GPX 1.0 or 1.1, and ignores all others. */
export function createDocumentBuilder(): DocumentBuilder {
    const tracks: GpxTrack[] = [];
    const routes: GpxTrack[] = [];
    const waypoints: GpxWaypoint[] = [];
    let documentName = '';
    let sectionName = '';
    let track: GpxTrack | null = null;
    let segmentIndex = 0;
    let point: RoutePoint | null = null;
    let pointDepth = 0;
    let pointCount = 0;
    let waypointTexts: Attributes = {};

    function openTrack(list: GpxTrack[]): void {
        track = { name: '', description: '', points: [], invalidPointCount: 0, statistics: {} };
        segmentIndex = 0;
        if (list.push(track) > MAX_TRACK_COUNT) {
            throw new UserFacingError(REFUSALS.tooManyTracks);
        }
    }

    function closePoint(closedPoint: RoutePoint): void {
        point = null;
        if (++pointCount > MAX_POINT_COUNT) {
            throw new UserFacingError(REFUSALS.tooManyPoints);
        }
        if (track && isValidCoordinate(closedPoint)) {
            track.points.push(closedPoint);
        } else if (track) {
            track.invalidPointCount++;
        } else if (isValidCoordinate(closedPoint)) {
            const { lat, lon, altM } = closedPoint;
            const { name = '', type = '', sym = '' } = waypointTexts;
            waypoints.push({ lat, lon, altM, name, category: `${type} ${sym}` });
        }
    }

    return {
        openElement(name, depth, getAttributes) {
            if (point) {
                return;
            }
            if (track ? name === 'trkpt' || name === 'rtept' : name === 'wpt' && depth === 2) {
                point = createPoint(getAttributes(), segmentIndex);
                pointDepth = depth;
                waypointTexts = track ? waypointTexts : {};
            } else if (track && name === 'trkseg') {
                segmentIndex = (track.points.at(-1)?.segmentIndex ?? -1) + 1;
            } else if (depth === 2) {
                sectionName = name;
                if (name === 'trk' || name === 'rte') {
                    openTrack(name === 'trk' ? tracks : routes);
                }
            }
        },
        closeElement(name, depth, text) {
            if (point && depth === pointDepth) {
                closePoint(point);
            } else if (point) {
                setPointField(point, name, depth === pointDepth + 1, text);
                if (!track && depth === 3) {
                    waypointTexts[name] = text;
                }
            } else if (track && depth === 2) {
                track = null;
            } else if (track) {
                setTrackField(track, name, depth === 3, text);
            } else if (name === 'name' && depth === (sectionName === 'metadata' ? 3 : 2)) {
                documentName = text;
            }
        },
        getDocument: () => ({
            name: documentName,
            tracks: (tracks.some(isNonEmpty) ? tracks : routes).filter(isNonEmpty),
            waypoints,
        }),
    };
}
