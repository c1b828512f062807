import { METERS_PER_DEGREE, unwrapLongitude, type Coordinate } from '../../src/domain/geo';
import type { Hike, NewHike } from '../../src/domain/hike';
import { buildTrack, type Track } from '../../src/domain/insights/track';
import { analyzeRoute } from '../../src/domain/route/analyzeRoute';
import type { RoutePoint } from '../../src/domain/route/types';
import type { ServiceContext } from '../../src/services/context';
import { prepareRoute, saveRoute } from '../../src/storage/route.repository';
import { addHike } from './builders';

/** A stretch with a constant grade, speed and heart rate. A leg of length 0 is a break. */
export interface Leg {
    lengthM: number;
    riseM?: number;
    /** Defaults to 1 second per metre. */
    durationSec?: number;
    heartRateBpm?: number;
    /** The leg is not recorded, and a new segment starts at its end. */
    isGap?: boolean;
}

export interface LegOptions {
    startLon?: number;
    hasTimes?: boolean;
    hasAltitudes?: boolean;
    stepSec?: number;
}

const LEG_START_AT = '2025-05-14T08:00:00.000Z';
const START_LON = 30;
const START_ALT_M = 1000;

/** Returns the coordinate at `eastM` along the equator from the start, and `northM` off it. */
export function getLegCoordinate(eastM: number, northM = 0, startLon = START_LON): Coordinate {
    return {
        lat: northM / METERS_PER_DEGREE,
        lon: unwrapLongitude(startLon + eastM / METERS_PER_DEGREE, 0),
    };
}

/** Returns a recording that heads east along the equator, from an altitude of 1,000 m. */
export function buildLegPoints(
    legs: Leg[],
    { startLon, hasTimes = true, hasAltitudes = true, stepSec = 10 }: LegOptions = {},
): RoutePoint[] {
    const points: RoutePoint[] = [];
    const state = {
        eastM: 0,
        altM: START_ALT_M,
        timeMs: Date.parse(LEG_START_AT),
        segmentIndex: 0,
    };

    function recordPoint(heartRateBpm?: number): void {
        points.push({
            ...getLegCoordinate(state.eastM, 0, startLon),
            altM: hasAltitudes ? state.altM : null,
            timeMs: hasTimes ? state.timeMs : null,
            heartRateBpm: heartRateBpm ?? null,
            segmentIndex: state.segmentIndex,
        });
    }

    recordPoint(legs[0]?.heartRateBpm);
    for (const { lengthM, riseM = 0, durationSec = lengthM, heartRateBpm, isGap } of legs) {
        const stepCount = isGap ? 1 : Math.ceil(durationSec / stepSec);
        state.segmentIndex += isGap ? 1 : 0;
        for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
            state.eastM += lengthM / stepCount;
            state.altM += riseM / stepCount;
            state.timeMs += (durationSec * 1000) / stepCount;
            recordPoint(heartRateBpm);
        }
    }
    return points;
}

export function buildLegTrack(legs: Leg[], options?: LegOptions): Track {
    return buildTrack(analyzeRoute(buildLegPoints(legs, options)));
}

/** Stores a hike whose headline figures are those of its route, unless `fields` sets them. */
export async function addHikeWithLegs(
    context: ServiceContext,
    legs: Leg[],
    fields: Partial<NewHike> = {},
    options?: LegOptions,
): Promise<Hike> {
    const route = prepareRoute(buildLegPoints(legs, options));
    const { startAt, durationSec, minAltM, ...figures } = route.summary;
    const hike = await addHike(context, {
        source: 'gpx',
        startAt: LEG_START_AT,
        durationSec: durationSec ?? 3600,
        ...figures,
        ...fields,
    });
    await context.journal.write((sql) => saveRoute(sql, hike.id, route));
    return hike;
}
