import type { Coordinate } from '../../src/domain/geo';
import type { Hike, NewHike } from '../../src/domain/hike';
import type { ServiceContext } from '../../src/services/context';
import { prepareRoute, saveRoute } from '../../src/storage/route.repository';
import { addHike } from './builders';

/** Adds a hike whose route has positions only. */
export async function addHikeWithLine(
    context: ServiceContext,
    line: Coordinate[],
    fields: Partial<NewHike> = {},
): Promise<Hike> {
    const hike = await addHike(context, { source: 'gpx', ...fields });
    const route = prepareRoute(
        line.map((coordinate) => ({
            ...coordinate,
            altM: null,
            timeMs: null,
            heartRateBpm: null,
            segmentIndex: 0,
        })),
    );
    await context.journal.write((sql) => saveRoute(sql, hike.id, route));
    return hike;
}
