import { buildHike } from '../../src/domain/hike';
import type { ServiceContext } from '../../src/services/context';
import { insertHike } from '../../src/storage/hike.repository';
import { insertMedia } from '../../src/storage/media.repository';
import { MEDIA_DIRECTORY } from '../../src/storage/paths';
import { getDemoPicture, writePhotoFile } from './photos';

const PHOTO_COUNTS = [50, 500];
const PICTURE_COUNT = 7;
const START_AT = '2025-07-12T06:00:00.000Z';

/** Adds the hikes "50 photos" and "500 photos". */
export async function seedManyPhotos(context: ServiceContext): Promise<void> {
    const { fileStore, journal, generateId } = context;
    await fileStore.createDirectory(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
    for (const photoCount of PHOTO_COUNTS) {
        const title = `${photoCount} photos`;
        const hike = buildHike(generateId(), {
            title,
            startAt: START_AT,
            durationSec: 36_000,
            source: 'manual',
        });
        await journal.write(async (sql) => {
            await insertHike(sql, hike);
            for (let index = 0; index < photoCount; index++) {
                const picture = await getDemoPicture(index % PICTURE_COUNT, 'alpine');
                const takenAt = new Date(Date.parse(START_AT) + index * 60_000).toISOString();
                await insertMedia(
                    sql,
                    await writePhotoFile(context, picture, { hikeId: hike.id, takenAt }),
                );
            }
        });
    }
}
