import type { Hike } from '../../../src/domain/hike';
import type { Media } from '../../../src/domain/media';
import type { RoutePoint } from '../../../src/domain/route/types';
import type { ServiceContext } from '../../../src/services/context';
import { updateSettings } from '../../../src/services/settings.service';
import { updateHike } from '../../../src/storage/hike.repository';
import { insertMedia } from '../../../src/storage/media.repository';
import { MEDIA_DIRECTORY } from '../../../src/storage/paths';
import { prepareRoute, saveRoute } from '../../../src/storage/route.repository';
import { insertRow } from '../../../src/storage/sql';
import { addHike, addPlace, linkPlace } from '../builders';

/** Returns a steady climb in two segments, with time and heart rate. */
export function buildClimb(pointCount: number): RoutePoint[] {
    return Array.from({ length: pointCount }, (_, index) => ({
        lat: 47.5 + index / 2000,
        lon: 11 + Math.sin(index / 5) / 1000,
        altM: 1200 + index * 8,
        timeMs: Date.UTC(2025, 4, 14, 8, index),
        heartRateBpm: 110 + (index % 40),
        segmentIndex: index < pointCount / 2 ? 0 : 1,
    }));
}

export function addRoutePoints(
    context: ServiceContext,
    hike: Hike,
    points: RoutePoint[],
): Promise<void> {
    return context.journal.write((sql) => saveRoute(sql, hike.id, prepareRoute(points)));
}

/** Adds a media row whose file has exactly `content`. */
export async function addMediaBytes(
    { fileStore, journal, generateId }: ServiceContext,
    hike: Hike,
    content: Uint8Array,
    fields: Partial<Media> = {},
): Promise<Media> {
    const id = generateId();
    const media: Media = {
        id,
        hikeId: hike.id,
        type: 'photo',
        fileUri: `${MEDIA_DIRECTORY}${id}.${fields.type === 'video' ? 'mp4' : 'jpg'}`,
        sizeBytes: content.length,
        contentHash: id,
        width: 48,
        height: 32,
        durationSec: null,
        takenAt: '2025-05-14T09:00:00.000Z',
        takenAtLocal: '2025-05-14T11:00:00',
        lat: 47.51,
        lon: 11.001,
        addedAt: '2025-05-15T18:00:00.000Z',
        ...fields,
    };
    await fileStore.createDirectory(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
    await fileStore.appendToFile(fileStore.documentDirectoryUri + media.fileUri, content);
    await journal.write((sql) => insertMedia(sql, media));
    return media;
}

/** Adds 2 hikes, 1 place and 3 media items, with at least one row in every table. */
export async function seedSampleJournal(
    context: ServiceContext,
    createContent = (index: number): Uint8Array => Buffer.from(`media content ${index}`),
): Promise<{ hikes: Hike[]; media: Media[] }> {
    const recordedHike = await addHike(context, {
        title: 'Großer Zunderkopf ⛰️',
        notes: 'Windy "ridge"\nSoup at the hut',
        source: 'health',
        healthWorkoutId: 'workout-1',
        importFingerprint: 'fingerprint-1',
        movingTimeSec: 9000,
        descentM: 790.5,
        maxAltM: 1895,
        avgHr: 128,
        maxHr: 171,
        energyKcal: 1240,
        edited: true,
    });
    const manualHike = await addHike(context, {
        title: 'Lake walk',
        startAt: '2025-06-01T10:00:00.000Z',
        durationSec: 5400,
        distanceM: 6300,
        ascentM: null,
    });
    await addRoutePoints(context, recordedHike, buildClimb(40));
    await linkPlace(context, recordedHike, await addPlace(context, { providerId: 'node/1' }));
    const media = [
        await addMediaBytes(context, recordedHike, createContent(0)),
        await addMediaBytes(context, recordedHike, createContent(1)),
        await addMediaBytes(context, manualHike, createContent(2), { takenAt: null }),
    ];
    await context.journal.write(async (sql) => {
        await updateHike(sql, recordedHike.id, { coverMediaId: media[1].id });
        await insertRow(sql, 'dismissedSuggestions', {
            hikeId: recordedHike.id,
            name: 'Side peak',
            lat: 47.505,
            lon: 11.002,
        });
    });
    await updateSettings(context, { maxHeartRateBpm: 186 });
    return { hikes: [recordedHike, manualHike], media };
}
