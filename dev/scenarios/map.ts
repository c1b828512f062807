import { createFailingPlaceIndex } from '../../test/support/fakePlaceIndex';
import { failWithIoError, interceptStatements, waitForever, type Scenario } from './scenario';

const LATEST_BOUNDS_STATEMENT = /FROM hikes CROSS JOIN routeOutlines/;
const ROUTE_EXTENTS_STATEMENT = /FROM routeOutlines CROSS JOIN hikes/;

export const MAP_SCENARIOS: Record<string, Scenario> = {
    'map-android': { seed: 'demo', overrideAdapters: () => ({ platform: 'android' }) },
    'map-android-no-key': {
        seed: 'demo',
        overrideAdapters: () => ({ platform: 'android', OnlineMap: null }),
    },
    'map-search-error': {
        seed: 'demo',
        overrideAdapters: () => ({ placeIndex: createFailingPlaceIndex() }),
    },
    'map-location-denied': {
        seed: 'demo',
        overrideAdapters: () => ({
            locationProvider: { requestLocation: async () => ({ status: 'denied' }) },
        }),
    },
    'map-location-unavailable': {
        seed: 'demo',
        overrideAdapters: () => ({
            locationProvider: { requestLocation: async () => ({ status: 'unavailable' }) },
        }),
    },
    'map-loading': {
        seed: 'empty',
        overrideAdapters: interceptStatements(LATEST_BOUNDS_STATEMENT, waitForever),
    },
    'map-error': {
        seed: 'empty',
        overrideAdapters: interceptStatements(LATEST_BOUNDS_STATEMENT, failWithIoError),
    },
    'map-routes-error': {
        seed: 'demo',
        overrideAdapters: interceptStatements(ROUTE_EXTENTS_STATEMENT, failWithIoError),
    },
};
