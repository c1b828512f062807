import { METERS_PER_DEGREE, unwrapLongitude } from '../../src/domain/geo';
import type { Hike, NewHike } from '../../src/domain/hike';
import type { PlaceKind, Spot } from '../../src/domain/place';
import type { RoutePoint } from '../../src/domain/route/types';
import type { ServiceContext } from '../../src/services/context';
import { prepareRoute, saveRoute } from '../../src/storage/route.repository';
import { addHike } from './builders';
import { buildSpot } from './fakePlaceIndex';

/** Positions are in metres from a point on the equator, about 1 km west of the 180° meridian. */
function getLongitude(eastM: number): number {
    return unwrapLongitude(179.991 + eastM / METERS_PER_DEGREE, 0);
}

export function buildSpotAt(
    name: string,
    kind: PlaceKind,
    eastM: number,
    northM: number,
    altM: number | null = null,
): Spot {
    return buildSpot(name, kind, northM / METERS_PER_DEGREE, getLongitude(eastM), altM);
}

/** A straight line from `startEastM` to `endEastM`, with a point every 250 m. */
export function buildLine(startEastM = 0, endEastM = 4000, segmentIndex = 0): RoutePoint[] {
    const stepM = 250 * Math.sign(endEastM - startEastM);
    return Array.from({ length: (endEastM - startEastM) / stepM + 1 }, (_, index) => ({
        lat: 0,
        lon: getLongitude(startEastM + index * stepM),
        altM: null,
        timeMs: null,
        heartRateBpm: null,
        segmentIndex,
    }));
}

export async function addHikeWithLine(
    context: ServiceContext,
    fields: Partial<NewHike> = {},
): Promise<Hike> {
    const hike = await addHike(context, fields);
    await context.journal.write((sql) => saveRoute(sql, hike.id, prepareRoute(buildLine())));
    return hike;
}
