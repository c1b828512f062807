import type { Hike, HikeCursor, HikeOverview, JournalTotals } from '../domain/hike';
import type { SqlExecutor } from '../ports/database';
import { findHike } from '../storage/hike.repository';
import { listHikes, sumJournalTotals } from '../storage/hikeList.repository';
import { listCoverMedia } from '../storage/media.repository';
import { listLinkedPlaces } from '../storage/placeLink.repository';
import { listRouteOutlines } from '../storage/route.repository';
import type { ServiceContext } from './context';

export const HIKE_PAGE_SIZE = 20;

export interface HikePage {
    overviews: HikeOverview[];
    /** Null on the last page. */
    nextCursor: HikeCursor | null;
}

async function loadOverviews(sql: SqlExecutor, hikes: Hike[]): Promise<HikeOverview[]> {
    const hikeIds = hikes.map((hike) => hike.id);
    const covers = await listCoverMedia(sql, hikeIds);
    const outlines = await listRouteOutlines(sql, hikeIds);
    const places = await listLinkedPlaces(sql, hikeIds);
    return hikes.map((hike) => ({
        hike,
        cover: covers.get(hike.id) ?? null,
        outline: outlines.get(hike.id) ?? null,
        places: places.get(hike.id) ?? [],
    }));
}

export function getHikePage(
    { journal }: ServiceContext,
    { searchText, cursor }: { searchText: string; cursor: HikeCursor | null },
): Promise<HikePage> {
    return journal.read(async (sql) => {
        const hikes = await listHikes(sql, searchText, cursor, HIKE_PAGE_SIZE);
        const lastHike = hikes.at(HIKE_PAGE_SIZE - 1);
        return {
            overviews: await loadOverviews(sql, hikes),
            nextCursor: lastHike ? { startAt: lastHike.startAt, id: lastHike.id } : null,
        };
    });
}

/** Returns null when the hike no longer exists. */
export function getHikeOverview(
    { journal }: ServiceContext,
    hikeId: string,
): Promise<HikeOverview | null> {
    return journal.read(async (sql) => {
        const hike = await findHike(sql, hikeId);
        return hike && (await loadOverviews(sql, [hike]))[0];
    });
}

export function getJournalTotals({ journal }: ServiceContext): Promise<JournalTotals> {
    return journal.read(sumJournalTotals);
}
