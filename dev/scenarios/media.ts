import { failWithIoError, interceptStatements, waitForever, type Scenario } from './scenario';

const MEDIA_LIST_PATTERN = /^SELECT \* FROM media WHERE hikeId/;

export const MEDIA_SCENARIOS: Record<string, Scenario> = {
    'media-missing': { seed: 'missingMedia' },
    'media-many': { seed: 'manyPhotos' },
    'media-loading': {
        seed: 'demo',
        overrideAdapters: interceptStatements(MEDIA_LIST_PATTERN, waitForever),
    },
    'media-read-error': {
        seed: 'demo',
        overrideAdapters: interceptStatements(MEDIA_LIST_PATTERN, failWithIoError),
    },
    'media-low-storage': {
        seed: 'demo',
        overrideAdapters: ({ fileStore }) => ({
            fileStore: { ...fileStore, getFreeSpaceBytes: async () => 150e6 },
        }),
    },
    'media-stalled-import': {
        seed: 'demo',
        overrideAdapters: ({ fileStore }) => ({
            fileStore: {
                ...fileStore,
                getFileSize: (uri) =>
                    uri.endsWith('/stalled.jpg') ? waitForever() : fileStore.getFileSize(uri),
            },
        }),
    },
};
