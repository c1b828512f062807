import type { ServiceContext } from '../../src/services/context';
import { updateHike } from '../../src/storage/hike.repository';
import { SCHEMA_VERSION } from '../../src/storage/migrations';
import {
    JOURNAL_DIRECTORY,
    JOURNAL_FILE_NAME,
    MEDIA_DIRECTORY,
    THUMBNAIL_DIRECTORY,
} from '../../src/storage/paths';
import { listPlaceSummaries, updatePlace } from '../../src/storage/place.repository';
import { seedDemoJournal } from '../demo/seedDemoJournal';
import { seedLargeJournal } from '../demo/seedLargeJournal';
import { seedManyPhotos } from '../demo/seedManyPhotos';
import { seedOverdueBackup } from '../demo/seedOverdueBackup';

const LONG_TITLE_SUFFIX =
    ' by the long north-east ridge, over three false summits, in fog and sleet, and back down through the old larch forest';

async function seedLongTitles(context: ServiceContext): Promise<void> {
    await seedDemoJournal(context);
    await context.journal.write(async (sql) => {
        for (const { id, title } of await sql.getAll<{ id: string; title: string }>(
            'SELECT id, title FROM hikes',
        )) {
            await updateHike(sql, id, { title: (title + LONG_TITLE_SUFFIX).slice(0, 120) });
        }
        for (const { id, name } of await listPlaceSummaries(sql)) {
            await updatePlace(sql, id, { name: (name + LONG_TITLE_SUFFIX).slice(0, 100) });
        }
    });
}

async function seedUnreadableJournal({ fileStore }: ServiceContext): Promise<void> {
    const directoryUri = fileStore.documentDirectoryUri + JOURNAL_DIRECTORY;
    await fileStore.createDirectory(directoryUri);
    await fileStore.appendToFile(directoryUri + JOURNAL_FILE_NAME, 'not SQLite '.repeat(500));
}

async function seedMissingMedia(context: ServiceContext): Promise<void> {
    const { fileStore } = context;
    await seedDemoJournal(context);
    await fileStore.deleteEntry(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
    await fileStore.deleteEntry(fileStore.cacheDirectoryUri + THUMBNAIL_DIRECTORY);
}

/** The contents that a preview device can start with. Each is built once per server run. */
export const SEEDS = {
    empty: async () => undefined,
    demo: seedDemoJournal,
    large: (context) => seedLargeJournal(context, 2000),
    backupOverdue: seedOverdueBackup,
    longTitles: seedLongTitles,
    manyPhotos: seedManyPhotos,
    missingMedia: seedMissingMedia,
    newer: ({ journal }) =>
        journal.write((sql) => sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`)),
    unreadable: seedUnreadableJournal,
} satisfies Record<string, (context: ServiceContext) => Promise<void>>;

export type SeedName = keyof typeof SEEDS;
