import { buildWalk } from '../../test/support/gpxFixtures';
import { prepareRoute } from '../storage/route.repository';
import { MAX_DURATION_SEC } from './limits';
import { createRepeatDetector } from './recordedHike';

const BUCKET_START_MS = 670 * MAX_DURATION_SEC * 1000;

const buildTimedRoute = (startMs) =>
    prepareRoute(buildWalk(100, (index) => ({ timeMs: startMs + index * 10_000 })));

test('two recordings of one hike repeat each other across a bucket boundary', () => {
    const routes = [-60_000, 60_000, 86_400_000].map((offsetMs) =>
        buildTimedRoute(BUCKET_START_MS + offsetMs),
    );

    expect(routes.map(createRepeatDetector())).toEqual([false, true, false]);
});

test('a route without times repeats only its own copy', () => {
    const routes = [100, 50, 100].map((pointCount) =>
        prepareRoute(buildWalk(pointCount, () => ({ timeMs: null }))),
    );

    expect(routes.map(createRepeatDetector())).toEqual([false, false, true]);
});
