import { buildHike, type Hike } from '../../src/domain/hike';
import { buildPlace } from '../../src/domain/place';
import type { ServiceContext } from '../../src/services/context';
import { saveRecordedHike } from '../../src/services/recordedHike.service';
import { insertHike } from '../../src/storage/hike.repository';
import { insertMedia } from '../../src/storage/media.repository';
import { MEDIA_DIRECTORY } from '../../src/storage/paths';
import { insertPlace } from '../../src/storage/place.repository';
import { savePlaceLink } from '../../src/storage/placeLink.repository';
import { prepareRoute } from '../../src/storage/route.repository';
import { generateRoute } from './generateRoute';
import {
    DEMO_HIKES,
    getStartTime,
    PLANNED_PLACES,
    type DemoHike,
    type RecordedDemoHike,
} from './hikes';
import { getDemoPicture, writePhotoFile } from './photos';
import { findPlacesOnTrail, type DemoPlace } from './places';

async function addRecordedHike(context: ServiceContext, demoHike: RecordedDemoHike): Promise<Hike> {
    const { title, notes, source, trail } = demoHike;
    const startTime = getStartTime(demoHike);
    const isFromWatch = source === 'health';
    const route = prepareRoute(
        generateRoute({
            seed: title,
            waypoints: trail,
            startTimeMs: startTime.getTime(),
            hasHeartRate: isFromWatch,
        }),
    );
    const { distanceM, ascentM, durationSec } = route.summary;
    return saveRecordedHike(context, {
        route,
        fields: {
            title,
            notes,
            source,
            startAt: startTime.toISOString(),
            durationSec: durationSec ?? 0,
            healthWorkoutId: isFromWatch ? context.generateId() : null,
            energyKcal: isFromWatch ? Math.round(distanceM * 0.06 + (ascentM ?? 0) * 0.8) : null,
        },
    });
}

async function addHike(context: ServiceContext, demoHike: DemoHike): Promise<Hike> {
    if (demoHike.source !== 'manual') {
        return addRecordedHike(context, demoHike);
    }
    const { title, notes, source, figures } = demoHike;
    const startAt = getStartTime(demoHike).toISOString();
    const hike = buildHike(context.generateId(), { title, notes, source, startAt, ...figures });
    await context.journal.write((sql) => insertHike(sql, hike));
    return hike;
}

function listReachedPlaces(demoHike: DemoHike): DemoPlace[] {
    const placesOnTrail =
        demoHike.source === 'manual'
            ? []
            : findPlacesOnTrail(demoHike.trail).filter(
                  (place) => !demoHike.unlinkedPlaces?.includes(place),
              );
    return [...placesOnTrail, ...(demoHike.reachedPlaces ?? [])];
}

function addPlaces(context: ServiceContext, hikes: Hike[]): Promise<void> {
    const links = DEMO_HIKES.flatMap((demoHike, index) => {
        const hikeId = hikes[index].id;
        return [
            ...listReachedPlaces(demoHike).map((place) => ({ hikeId, place, reached: true })),
            ...(demoHike.missedPlaces ?? []).map((place) => ({ hikeId, place, reached: false })),
        ];
    });
    return context.journal.write(async (sql) => {
        for (const place of new Set([...links.map((link) => link.place), ...PLANNED_PLACES])) {
            const placeId = context.generateId();
            await insertPlace(sql, buildPlace(placeId, place, place.notes));
            for (const { hikeId, reached } of links.filter((link) => link.place === place)) {
                await savePlaceLink(sql, hikeId, { placeId, reached });
            }
        }
    });
}

async function addPhotos(context: ServiceContext, hikes: Hike[]): Promise<void> {
    const photos = DEMO_HIKES.flatMap((demoHike, hikeIndex) => {
        const { id: hikeId, startAt, durationSec } = hikes[hikeIndex];
        const sceneries = demoHike.source === 'manual' ? [] : demoHike.photos;
        return sceneries.map((scenery, index) => {
            const elapsedSec = Math.round((durationSec * (index + 1)) / (sceneries.length + 1));
            const takenAt = new Date(Date.parse(startAt) + elapsedSec * 1000).toISOString();
            return { hikeId, takenAt, scenery };
        });
    });
    const { fileStore, journal } = context;
    await fileStore.createDirectory(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
    const mediaRows = await Promise.all(
        photos.map(async (photo, index) =>
            writePhotoFile(context, await getDemoPicture(index, photo.scenery), photo),
        ),
    );
    await journal.write(async (sql) => {
        for (const media of mediaRows) {
            await insertMedia(sql, media);
        }
    });
}

/** Fills an empty journal with the three years before today. */
export async function seedDemoJournal(context: ServiceContext): Promise<void> {
    const hikes: Hike[] = [];
    for (const demoHike of DEMO_HIKES) {
        hikes.push(await addHike(context, demoHike));
    }
    await addPlaces(context, hikes);
    await addPhotos(context, hikes);
}
