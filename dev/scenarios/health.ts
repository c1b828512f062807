import type { Adapters } from '../../src/ports/adapters';
import type { HealthSource } from '../../src/ports/healthSource';
import { buildDailyWalks, buildWorkout } from '../health/buildWorkout';
import { buildDemoWorkouts, getRecentTime } from '../health/demoWorkouts';
import type { StoredWorkout } from '../health/fakeHealthSource';
import { createPreviewHealthSource } from '../health/previewHealthSource';
import { waitForever, type Scenario } from './scenario';

const SLOW_RESPONSE_MS = 4000;

function createScenario(
    platform: Adapters['platform'],
    source: HealthSource,
    overrideMethods?: (source: HealthSource) => Partial<HealthSource>,
): Scenario {
    const healthSource = { ...source, ...overrideMethods?.(source) };
    return { seed: 'demo', overrideAdapters: () => ({ platform, healthSource }) };
}

function delayResponses({ listWorkouts, getRoute }: HealthSource): Partial<HealthSource> {
    const waitForDelay = (): Promise<void> =>
        new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return {
        listWorkouts: (pageToken) => waitForDelay().then(() => listWorkouts(pageToken)),
        getRoute: (workoutId) => waitForDelay().then(() => getRoute(workoutId)),
    };
}

function failFirstListing({ listWorkouts }: HealthSource): Partial<HealthSource> {
    let callCount = 0;
    return {
        listWorkouts: (pageToken) =>
            ++callCount === 1
                ? Promise.reject(new Error('Database inaccessible'))
                : listWorkouts(pageToken),
    };
}

function failUnreadableWorkout({ getRoute }: HealthSource): Partial<HealthSource> {
    return {
        getRoute: (workoutId) =>
            workoutId === 'unreadable'
                ? Promise.reject(new Error('Binder died'))
                : getRoute(workoutId),
    };
}

function buildProblemWorkouts(): StoredWorkout[] {
    const getStartAt = (daysAgo: number): string => getRecentTime(daysAgo, 8, 5).toISOString();
    const longTitle =
        'Over the whole ridge from the old toll house to the chapel, in fog and sleet, and back down through the larch forest';
    return [
        { ...buildDemoWorkouts()[0], routeConsent: 'refused' },
        buildWorkout({
            id: 'unreadable',
            title: longTitle,
            startAt: getStartAt(2),
            details: { distanceM: 14_200 },
        }),
        buildWorkout({ startAt: getStartAt(3), details: { distanceM: 612_000 } }),
        buildWorkout({ id: 'duplicate', startAt: getStartAt(4), details: { distanceM: 9800 } }),
        buildWorkout({ startAt: getStartAt(4) }),
        buildWorkout({ startAt: getStartAt(90), durationSec: 33 * 86_400 }),
    ];
}

function buildLongHistory(): StoredWorkout[] {
    return buildDailyWalks(5000, getRecentTime(1, 18, 30).getTime());
}

export const HEALTH_SCENARIOS: Record<string, Scenario> = {
    'health-granted': createScenario('ios', createPreviewHealthSource()),
    'health-denied': createScenario(
        'android',
        createPreviewHealthSource({ permissionStatus: 'denied', permissionAnswer: 'denied' }),
    ),
    'health-partial': createScenario(
        'android',
        createPreviewHealthSource({ deniedMetrics: ['energy', 'heartRate'] }),
    ),
    'health-empty': createScenario(
        'ios',
        createPreviewHealthSource({}, () => []),
    ),
    'health-empty-android': createScenario(
        'android',
        createPreviewHealthSource({}, () => []),
    ),
    'health-walks-only': createScenario(
        'ios',
        createPreviewHealthSource({}, () => buildLongHistory().slice(0, 30)),
    ),
    'health-install': createScenario(
        'android',
        createPreviewHealthSource({ availability: 'installRequired' }),
    ),
    'health-unsupported': createScenario(
        'android',
        createPreviewHealthSource({ availability: 'unsupported' }),
    ),
    'health-slow': createScenario('ios', createPreviewHealthSource(), delayResponses),
    'health-no-answer': createScenario('ios', createPreviewHealthSource(), () => ({
        listWorkouts: waitForever,
    })),
    'health-error': createScenario('ios', createPreviewHealthSource(), failFirstListing),
    'health-problems': createScenario(
        'android',
        createPreviewHealthSource({}, buildProblemWorkouts),
        failUnreadableWorkout,
    ),
    'health-large': createScenario('android', createPreviewHealthSource({}, buildLongHistory)),
};
