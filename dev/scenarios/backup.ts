import { failWithIoError, interceptStatements, waitForever, type Scenario } from './scenario';

const SCREEN_QUERY_PATTERN = /AS dataBytes|AS pointCount/;

export const BACKUP_SCENARIOS: Record<string, Scenario> = {
    'backup-overdue': { seed: 'backupOverdue' },
    'backup-no-space': {
        seed: 'demo',
        overrideAdapters: ({ fileStore }) => ({
            fileStore: { ...fileStore, getFreeSpaceBytes: async () => 12_000_000 },
        }),
    },
    'backup-stalled': {
        seed: 'demo',
        overrideAdapters: ({ archiver }) => ({
            archiver: {
                ...archiver,
                createArchive: (...parameters) =>
                    archiver.createArchive(...parameters).then(waitForever),
                extractEntries: waitForever,
                getExtractedFraction: async () => 0.6,
            },
        }),
    },
    'backup-loading': {
        seed: 'empty',
        overrideAdapters: interceptStatements(SCREEN_QUERY_PATTERN, waitForever),
    },
    'backup-read-error': {
        seed: 'empty',
        overrideAdapters: interceptStatements(SCREEN_QUERY_PATTERN, failWithIoError),
    },
};
