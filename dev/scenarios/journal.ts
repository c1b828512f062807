import {
    failWithDiskFull,
    failWithIoError,
    interceptStatements,
    waitForever,
    type Scenario,
} from './scenario';

function ThrowingPicker(): never {
    throw new Error('The crash scenario throws when a date picker opens.');
}

export const JOURNAL_SCENARIOS: Record<string, Scenario> = {
    demo: { seed: 'demo' },
    empty: { seed: 'empty' },
    large: { seed: 'large' },
    'long-titles': { seed: 'longTitles' },
    'journal-newer': { seed: 'newer' },
    'journal-unreadable': { seed: 'unreadable' },
    'journal-loading': {
        seed: 'empty',
        overrideAdapters: interceptStatements(/AS hikeCount/, waitForever),
    },
    'journal-read-error': {
        seed: 'empty',
        overrideAdapters: interceptStatements(/AS hikeCount|AS visitCount/, failWithIoError),
    },
    'disk-full': {
        seed: 'demo',
        overrideAdapters: interceptStatements(/^\s*(INSERT|UPDATE|DELETE)/, failWithDiskFull),
    },
    crash: { seed: 'empty', overrideAdapters: () => ({ DateTimePicker: ThrowingPicker }) },
};
