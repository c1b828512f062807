import { startOfYesterday } from 'date-fns';
import memoize from 'lodash/memoize';
import sharp from 'sharp';

import { buildHike } from '../../src/domain/hike';
import { buildPlace } from '../../src/domain/place';
import { mergeRouteFigures } from '../../src/domain/recordedHike';
import type { SqlExecutor } from '../../src/ports/database';
import type { ServiceContext } from '../../src/services/context';
import { insertHike } from '../../src/storage/hike.repository';
import { insertMedia } from '../../src/storage/media.repository';
import { MEDIA_DIRECTORY } from '../../src/storage/paths';
import { insertPlace } from '../../src/storage/place.repository';
import { savePlaceLink } from '../../src/storage/placeLink.repository';
import { saveRoute } from '../../src/storage/route.repository';
import { DEMO_HIKES } from './hikes';
import { drawLandscape } from './landscape/drawLandscape';
import { copyLongRoute, shiftCoordinate } from './longRoutes';
import { writePhotoFile, type Picture } from './photos';
import { findPlacesOnTrail } from './places';
import { createRandom } from './random';

const HIKES_PER_YEAR = 200;
const PHOTOS_PER_HIKE = 10;
/** How many copies of a trail lie in the same region, and so share their places. */
const VISITS_PER_REGION = 3;
const DAY_MS = 24 * 3600 * 1000;
const PICTURE_SIZE = { width: 48, height: 32 };

const TEMPLATES = DEMO_HIKES.filter((demoHike) => demoHike.source !== 'manual');

const getTemplatePicture = memoize(async (templateIndex: number): Promise<Picture> => {
    const { title, photos } = TEMPLATES[templateIndex];
    const svg = drawLandscape(title, photos[0] ?? 'alpine', PICTURE_SIZE);
    return { jpeg: await sharp(Buffer.from(svg)).jpeg().toBuffer(), ...PICTURE_SIZE };
});

/** Adds a copy of a demo hike, moved in time and shifted to a region near the original. */
async function addHike(
    context: ServiceContext,
    sql: SqlExecutor,
    hikeIndex: number,
    placeIds: Map<string, string>,
): Promise<void> {
    const templateIndex = hikeIndex % TEMPLATES.length;
    const regionIndex = Math.floor(hikeIndex / TEMPLATES.length / VISITS_PER_REGION);
    const { title, notes, trail } = TEMPLATES[templateIndex];
    const random = createRandom(`${templateIndex},${regionIndex}`);
    const shift = { lat: random.getNumber(-0.15, 0.15), lon: random.getNumber(-1, 1) };
    const daysAgo = Math.floor((hikeIndex * 365) / HIKES_PER_YEAR);
    const startMs = startOfYesterday().getTime() + DAY_MS / 3 - daysAgo * DAY_MS;

    const route = copyLongRoute(trail, shift, startMs);
    const fields = {
        title: `${title} ${hikeIndex + 1}`,
        notes,
        source: 'gpx' as const,
        startAt: new Date(startMs).toISOString(),
        durationSec: route.summary.durationSec ?? 0,
        importFingerprint: route.fingerprint,
    };
    const hike = buildHike(context.generateId(), {
        ...fields,
        ...mergeRouteFigures({}, route.summary),
    });
    await insertHike(sql, hike);
    await saveRoute(sql, hike.id, route);

    for (const place of findPlacesOnTrail(trail)) {
        const name = `${place.name} ${templateIndex + 1}.${regionIndex + 1}`;
        const placeId = placeIds.get(name) ?? context.generateId();
        if (!placeIds.has(name)) {
            placeIds.set(name, placeId);
            const spot = { ...place, name, ...shiftCoordinate(place, shift) };
            await insertPlace(sql, buildPlace(placeId, spot));
        }
        await savePlaceLink(sql, hike.id, { placeId, reached: true });
    }

    const picture = await getTemplatePicture(templateIndex);
    const mediaRows = await Promise.all(
        Array.from({ length: PHOTOS_PER_HIKE }, (_, index) => {
            const takenAt = new Date(
                startMs + (index * hike.durationSec * 1000) / PHOTOS_PER_HIKE,
            ).toISOString();
            // Decoders ignore bytes after the end of a JPEG. These make each file's content unique.
            const jpeg = Buffer.concat([picture.jpeg, Buffer.from(takenAt)]);
            return writePhotoFile(context, { ...picture, jpeg }, { hikeId: hike.id, takenAt });
        }),
    );
    for (const media of mediaRows) {
        await insertMedia(sql, media);
    }
}

/** Fills an empty journal with 200 hikes a year up to yesterday, of 10,000 points and 10 photos. */
export async function seedLargeJournal(context: ServiceContext, hikeCount: number): Promise<void> {
    const { fileStore, journal } = context;
    await fileStore.createDirectory(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
    const placeIds = new Map<string, string>();
    await journal.write(async (sql) => {
        for (let hikeIndex = hikeCount - 1; hikeIndex >= 0; hikeIndex--) {
            await addHike(context, sql, hikeIndex, placeIds);
        }
    });
    // Closing merges the write-ahead log, so the journal is measured as it is after a restart.
    await journal.runWhileClosed(async () => undefined);
}
