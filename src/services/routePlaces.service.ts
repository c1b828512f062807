import type { Place } from '../domain/place';
import { splitIntoStretches } from '../domain/route/stretches';
import type { RoutePoint } from '../domain/route/types';
import {
    buildSuggestions,
    findHighestSummit,
    listPassages,
    MAX_OFFSET_M,
    type Passage,
    type Suggestion,
} from '../domain/suggestion';
import { listPlacesNear } from '../storage/place.repository';
import type { ServiceContext } from './context';
import { createYielder } from './scheduling';

/** Returns the places that the route passed, saved or not, in route order. */
export async function findRoutePlaces(
    { journal, placeIndex }: ServiceContext,
    points: readonly RoutePoint[],
): Promise<Suggestion[]> {
    const yieldToEventLoop = createYielder();
    const passages: Passage[] = [];
    const savedPlaces: Place[] = [];
    for (const [stretchIndex, stretch] of splitIntoStretches(points).entries()) {
        const [center] = stretch.points;
        const radiusM = stretch.radiusM + MAX_OFFSET_M;
        const [spots, nearbyPlaces] = await Promise.all([
            placeIndex.findNearbyPlaces(center.lat, center.lon, radiusM),
            journal.read((sql) => listPlacesNear(sql, center, radiusM)),
        ]);
        savedPlaces.push(...nearbyPlaces);
        passages.push(...listPassages(stretch, stretchIndex, [...nearbyPlaces, ...spots]));
        await yieldToEventLoop();
    }
    return buildSuggestions(passages, savedPlaces);
}

/** Returns the name of the highest summit reached. A failing gazetteer must not fail an import. */
export async function findSummitTitle(
    context: ServiceContext,
    points: readonly RoutePoint[],
): Promise<string | null> {
    const suggestions = await findRoutePlaces(context, points).catch(() => []);
    return findHighestSummit(suggestions)?.name ?? null;
}
