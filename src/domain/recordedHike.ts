import { formatDistance, formatAltitude } from './format';
import type { Bounds } from './geo';
import type { Hike } from './hike';
import {
    MAX_ALTITUDE_M,
    MAX_ASCENT_M,
    MAX_DISTANCE_M,
    MAX_DURATION_SEC,
    MIN_ALTITUDE_M,
} from './limits';
import type { PreparedRoute } from './route/types';
import type { UnitSystem } from './settings';

const ROUTE_FIGURE_NAMES = [
    'movingTimeSec',
    'distanceM',
    'ascentM',
    'descentM',
    'maxAltM',
    'avgHr',
    'maxHr',
] as const;

export type RouteFigures = Pick<Hike, (typeof ROUTE_FIGURE_NAMES)[number]>;

/** When and where a hike took place. `bounds` is null without a route. */
export interface HikeExtent extends Pick<Hike, 'startAt' | 'durationSec'> {
    bounds: Bounds | null;
}

/** The hike of the journal that a recording duplicates. */
export interface HikeMatch {
    hikeId: string;
    title: string;
    hasRoute: boolean;
}

/** About 500 m, so that two receivers on one short walk still agree. */
const BOUNDS_MARGIN_DEGREES = 0.005;

/** Takes each figure from `known`, and from `computed` where `known` has none. */
export function mergeRouteFigures(
    known: Partial<RouteFigures>,
    computed: RouteFigures | null,
): RouteFigures {
    return Object.fromEntries(
        ROUTE_FIGURE_NAMES.map((name) => [name, known[name] ?? computed?.[name] ?? null]),
    ) as RouteFigures;
}

type LimitedFigures = { durationSec: number | null } & Partial<
    Record<'distanceM' | 'ascentM' | 'minAltM' | 'maxAltM', number | null>
>;

/** Returns a message that names the first limit that the figures exceed, or null. */
export function findLimitViolation(
    figures: LimitedFigures,
    units: UnitSystem = 'metric',
): string | null {
    const { durationSec, distanceM, ascentM, minAltM, maxAltM } = figures;
    if (durationSec !== null && durationSec <= 0) {
        return 'This hike has no duration. A hike must last longer than 0 minutes.';
    }
    if (durationSec !== null && durationSec > MAX_DURATION_SEC) {
        return `This hike lasts longer than the limit of ${MAX_DURATION_SEC / 86_400} days.`;
    }
    if (distanceM && distanceM > MAX_DISTANCE_M) {
        return `This hike is ${formatDistance(distanceM, units)} long. The limit is ${formatDistance(MAX_DISTANCE_M, units)}.`;
    }
    if (ascentM && ascentM > MAX_ASCENT_M) {
        return `This hike climbs ${formatAltitude(ascentM, units)}. The limit is ${formatAltitude(MAX_ASCENT_M, units)}.`;
    }
    const invalidAltM = [maxAltM, minAltM].find(
        (altM) => altM && (altM < MIN_ALTITUDE_M || altM > MAX_ALTITUDE_M),
    );
    if (invalidAltM) {
        return `This hike reaches ${formatAltitude(invalidAltM, units)}. Altitude must be between ${formatAltitude(MIN_ALTITUDE_M, units)} and ${formatAltitude(MAX_ALTITUDE_M, units)}.`;
    }
    return null;
}

function haveCommonArea(left: Bounds, right: Bounds): boolean {
    const haveCommonRange = (min1: number, max1: number, min2: number, max2: number): boolean =>
        Math.max(min1, min2) <= Math.min(max1, max2) + BOUNDS_MARGIN_DEGREES;
    return (
        haveCommonRange(left.minLat, left.maxLat, right.minLat, right.maxLat) &&
        [0, -360, 360].some((turn) =>
            haveCommonRange(left.minLon, left.maxLon, right.minLon + turn, right.maxLon + turn),
        )
    );
}

/**
 * True when the two share half of the shorter one's time, a quarter of the longer one's, and an
 * area. A hike without a route is compared by time alone.
 */
export function isSameHike(left: HikeExtent, right: HikeExtent): boolean {
    const offsetSec = (Date.parse(right.startAt) - Date.parse(left.startAt)) / 1000;
    const overlapSec =
        Math.min(left.durationSec, offsetSec + right.durationSec) - Math.max(0, offsetSec);
    return (
        overlapSec >= Math.min(left.durationSec, right.durationSec) / 2 &&
        overlapSec >= Math.max(left.durationSec, right.durationSec) / 4 &&
        (!left.bounds || !right.bounds || haveCommonArea(left.bounds, right.bounds))
    );
}

/** True for two copies of one recording, and for two recordings of one hike. */
function isSameRecording(left: PreparedRoute, right: PreparedRoute): boolean {
    const [leftExtent, rightExtent] = [left, right].map(({ summary, outline: { bounds } }) => {
        const { startAt, durationSec } = summary;
        return startAt && durationSec ? { startAt, durationSec, bounds } : null;
    });
    return leftExtent && rightExtent
        ? isSameHike(leftExtent, rightExtent)
        : left.fingerprint === right.fingerprint;
}

/** Returns a function that tells whether a route repeats one that it was given earlier. */
export function createRepeatDetector(): (route: PreparedRoute) => boolean {
    const routesByBucket = new Map<number | string, PreparedRoute[]>();
    return (route) => {
        // Two hikes that overlap start within `MAX_DURATION_SEC`, so in one bucket or adjacent ones.
        const { startAt } = route.summary;
        const index = startAt ? Math.floor(Date.parse(startAt) / 1000 / MAX_DURATION_SEC) : null;
        const buckets = index === null ? [route.fingerprint] : [index, index - 1, index + 1];
        const isRepeat = buckets.some((bucket) =>
            routesByBucket.get(bucket)?.some((other) => isSameRecording(other, route)),
        );
        routesByBucket.set(buckets[0], [...(routesByBucket.get(buckets[0]) ?? []), route]);
        return isRepeat;
    };
}

/** "Morning hike", by the hour of `startAt` in the device's time zone. */
export function getDefaultTitle(startAt: string, noun = 'hike'): string {
    const hour = new Date(startAt).getHours();
    if (hour < 4 || hour >= 22) {
        return `Night ${noun}`;
    }
    return `${hour < 12 ? 'Morning' : hour < 17 ? 'Afternoon' : 'Evening'} ${noun}`;
}
