import { failWithIoError, interceptStatements, waitForever, type Scenario } from './scenario';

const SUMMARY_STATEMENT = /AS databaseBytes/;

function replaceMove(moveEntry: () => Promise<never>): Scenario['overrideAdapters'] {
    return ({ fileStore }) => ({ fileStore: { ...fileStore, moveEntry } });
}

export const PRIVACY_SCENARIOS: Record<string, Scenario> = {
    'privacy-android': {
        seed: 'empty',
        overrideAdapters: () => ({
            platform: 'android',
            // Health Connect's privacy policy link started the app.
            policyRequests: {
                subscribe(listener) {
                    listener();
                    return () => undefined;
                },
            },
        }),
    },
    'privacy-loading': {
        seed: 'empty',
        overrideAdapters: (adapters) => ({
            ...interceptStatements(SUMMARY_STATEMENT, waitForever)(adapters),
            placeIndex: { ...adapters.placeIndex, getInfo: waitForever },
        }),
    },
    'privacy-error': {
        seed: 'empty',
        overrideAdapters: (adapters) => ({
            ...interceptStatements(SUMMARY_STATEMENT, failWithIoError)(adapters),
            placeIndex: { ...adapters.placeIndex, getInfo: failWithIoError },
        }),
    },
    'privacy-erase-slow': { seed: 'empty', overrideAdapters: replaceMove(waitForever) },
    'privacy-erase-error': { seed: 'demo', overrideAdapters: replaceMove(failWithIoError) },
};
