import { throwIfCancelled } from '../domain/errors';
import type { TaskOptions } from '../domain/progress';
import { hasSameNameNearby, isSamePlace } from '../domain/samePlace';
import type { HikeSuggestions, Suggestion, SuggestionAnswer } from '../domain/suggestion';
import { getHike } from '../storage/hike.repository';
import { listLinkedPlaces, savePlaceLink } from '../storage/placeLink.repository';
import { findRoutePoints } from '../storage/route.repository';
import { findOrInsertPlace } from '../storage/spot.repository';
import {
    insertDismissal,
    listDismissals,
    listHikesWithRoute,
} from '../storage/suggestion.repository';
import type { ServiceContext } from './context';
import { findRoutePlaces } from './routePlaces.service';
import { createYielder } from './scheduling';

const MAX_PROBED_HIKE_COUNT = 25;

/** Returns the places on the hike's route that are neither linked to it nor dismissed for it. */
export async function listSuggestions(
    context: ServiceContext,
    hikeId: string,
): Promise<Suggestion[]> {
    const points = await context.journal.read((sql) => findRoutePoints(sql, hikeId));
    const suggestions = await findRoutePlaces(context, points ?? []);
    return context.journal.read(async (sql) => {
        const linkedPlaces = (await listLinkedPlaces(sql, [hikeId])).get(hikeId) ?? [];
        const dismissals = await listDismissals(sql, hikeId);
        return suggestions.filter(
            ({ spot }) =>
                !linkedPlaces.some((place) => isSamePlace(place, spot)) &&
                !dismissals.some((dismissal) => hasSameNameNearby(dismissal, spot)),
        );
    });
}

/** Returns the hikes that have suggestions, newest first. Null `hikeIds` means the whole journal. */
export async function scanHikes(
    context: ServiceContext,
    hikeIds: string[] | null,
    { signal, onProgress }: TaskOptions = {},
): Promise<HikeSuggestions[]> {
    const allHikes = await context.journal.read(listHikesWithRoute);
    const hikes = hikeIds ? allHikes.filter(({ id }) => hikeIds.includes(id)) : allHikes;
    const yieldToEventLoop = createYielder();
    const results: HikeSuggestions[] = [];
    for (const [index, hike] of hikes.entries()) {
        throwIfCancelled(signal);
        onProgress?.({ completedCount: index, totalCount: hikes.length, label: hike.title });
        results.push({ hike, suggestions: await listSuggestions(context, hike.id) });
        await yieldToEventLoop();
    }
    return results.filter(({ suggestions }) => suggestions.length > 0);
}

/** Looks at the first hikes only, so the answer comes before the hiker has moved on. */
export async function hasSuggestions(context: ServiceContext, hikeIds: string[]): Promise<boolean> {
    for (const hikeId of hikeIds.slice(0, MAX_PROBED_HIKE_COUNT)) {
        if ((await listSuggestions(context, hikeId)).length > 0) {
            return true;
        }
    }
    return false;
}

/** Stores all the answers or none. Linking a place that is not saved yet saves it. */
export function answerSuggestions(
    { journal, generateId }: ServiceContext,
    answers: SuggestionAnswer[],
): Promise<void> {
    return journal.write(async (sql) => {
        for (const { hikeId, spot, choice } of answers) {
            await getHike(sql, hikeId);
            if (choice === 'dismissed') {
                await insertDismissal(sql, hikeId, spot);
            } else {
                const { id: placeId } = await findOrInsertPlace(sql, spot, generateId());
                await savePlaceLink(sql, hikeId, { placeId, reached: choice === 'reached' });
            }
        }
    });
}
