import { failWithIoError, interceptStatements, waitForever, type Scenario } from './scenario';

export const GPX_SCENARIOS: Record<string, Scenario> = {
    'gpx-reading': {
        seed: 'empty',
        overrideAdapters: ({ fileStore }) => ({
            fileStore: {
                ...fileStore,
                readBytes: (fileUri, offset, byteCount) =>
                    offset > 0 ? waitForever() : fileStore.readBytes(fileUri, offset, byteCount),
            },
        }),
    },
    'gpx-importing': {
        seed: 'empty',
        overrideAdapters: interceptStatements(/^INSERT INTO routes/, waitForever),
    },
    'gpx-picker-error': {
        seed: 'empty',
        overrideAdapters: () => ({ filePicker: { pickFiles: failWithIoError } }),
    },
};
