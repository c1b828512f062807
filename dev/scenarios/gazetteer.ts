import type { Adapters } from '../../src/ports/adapters';
import { failWithIoError, waitForever, type Scenario } from './scenario';

function replaceNearbyQuery(findNearbyPlaces: () => Promise<never>): Scenario['overrideAdapters'] {
    return ({ placeIndex }: Adapters) => ({ placeIndex: { ...placeIndex, findNearbyPlaces } });
}

export const GAZETTEER_SCENARIOS: Record<string, Scenario> = {
    'suggestions-loading': { seed: 'demo', overrideAdapters: replaceNearbyQuery(waitForever) },
    'suggestions-error': { seed: 'demo', overrideAdapters: replaceNearbyQuery(failWithIoError) },
};
