import { buildHike } from '../domain/hike';
import { FIGURE_NAMES, type HikeChanges } from '../domain/input/hikeForm';
import { deleteHikeRow, getHike, insertHike, updateHike } from '../storage/hike.repository';
import { listHikeMedia } from '../storage/media.repository';
import { replacePlaceLinks } from '../storage/placeLink.repository';
import type { ServiceContext } from './context';
import { deleteRowsAndFiles } from './media.service';

/** Stores a manual hike and returns its id. */
export async function createHike(
    { journal, generateId }: ServiceContext,
    { title, startAt, durationSec, placeLinks = [], ...fields }: HikeChanges,
): Promise<string> {
    if (!title || !startAt || !durationSec) {
        throw new Error('createHike requires title, startAt and durationSec.');
    }
    const hike = buildHike(generateId(), {
        ...fields,
        title,
        startAt,
        durationSec,
        source: 'manual',
    });
    await journal.write(async (sql) => {
        await insertHike(sql, hike);
        await replacePlaceLinks(sql, hike.id, placeLinks);
    });
    return hike.id;
}

/** Applies `changes`. Changing a figure of an imported hike sets `edited`. */
export function editHike(
    { journal }: ServiceContext,
    { hikeId, changes }: { hikeId: string; changes: HikeChanges },
): Promise<void> {
    const { placeLinks, ...fields } = changes;
    return journal.write(async (sql) => {
        const hike = await getHike(sql, hikeId);
        const hasChangedFigure = [...FIGURE_NAMES, 'durationSec' as const].some(
            (name) => fields[name] !== undefined,
        );
        const edited = hike.edited || (hasChangedFigure && hike.source !== 'manual');
        await updateHike(sql, hikeId, { ...fields, edited });
        if (placeLinks) {
            await replacePlaceLinks(sql, hikeId, placeLinks);
        }
    });
}

export function deleteHike(context: ServiceContext, hikeId: string): Promise<void> {
    return deleteRowsAndFiles(context, async (sql) => {
        const mediaItems = await listHikeMedia(sql, hikeId);
        await deleteHikeRow(sql, hikeId);
        return mediaItems;
    });
}
