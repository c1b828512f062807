import { failWithIoError, interceptStatements, waitForever, type Scenario } from './scenario';

/** Matches the query of a route's points and the query of the Stats tab's totals. */
const INSIGHTS_STATEMENT = /points FROM routes|total\(ascentM\)/;

export const INSIGHTS_SCENARIOS: Record<string, Scenario> = {
    'insights-loading': {
        seed: 'demo',
        overrideAdapters: interceptStatements(INSIGHTS_STATEMENT, waitForever),
    },
    'insights-read-error': {
        seed: 'demo',
        overrideAdapters: interceptStatements(INSIGHTS_STATEMENT, failWithIoError),
    },
};
