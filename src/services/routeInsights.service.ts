import sortBy from 'lodash/sortBy';

import { RANKED_FIGURES, type HikeRank } from '../domain/insights/rank';
import { buildRouteInsightsInStages, type RouteInsights } from '../domain/insights/routeInsights';
import { analyzeRouteInStages } from '../domain/route/analyzeRoute';
import { findHike } from '../storage/hike.repository';
import { getHikeRank } from '../storage/hikeRank.repository';
import { listHikeMedia } from '../storage/media.repository';
import { listLinkedPlaces } from '../storage/placeLink.repository';
import { findRoutePoints } from '../storage/route.repository';
import type { ServiceContext } from './context';
import { createYielder, runStages } from './scheduling';

/** Returns null when the hike does not exist or has no route. */
export async function findRouteInsights(
    { journal }: ServiceContext,
    hikeId: string,
): Promise<RouteInsights | null> {
    const yieldToEventLoop = createYielder();
    const { hike, points, places, mediaItems } = await journal.read(async (sql) => ({
        hike: await findHike(sql, hikeId),
        points: await findRoutePoints(sql, hikeId),
        places: (await listLinkedPlaces(sql, [hikeId])).get(hikeId) ?? [],
        mediaItems: await listHikeMedia(sql, hikeId),
    }));
    if (!hike || !points) {
        return null;
    }
    await yieldToEventLoop();
    const analysis = await runStages(analyzeRouteInStages(points));
    await yieldToEventLoop();
    return runStages(buildRouteInsightsInStages(hike, analysis, places, mediaItems));
}

/** Returns the best rank first. A figure is left out unless another hike has it too. */
export function listHikeRanks({ journal }: ServiceContext, hikeId: string): Promise<HikeRank[]> {
    return journal.read(async (sql) => {
        const hike = await findHike(sql, hikeId);
        const ranks: HikeRank[] = [];
        for (const figure of RANKED_FIGURES) {
            if (hike?.[figure]) {
                ranks.push(await getHikeRank(sql, figure, hike[figure]));
            }
        }
        return sortBy(
            ranks.filter(({ hikeCount }) => hikeCount > 1),
            'rank',
        );
    });
}
