import { addHike } from '../../test/support/builders';
import { buildWalk } from '../../test/support/gpxFixtures';
import { addPhoto, buildCaptureTime } from '../../test/support/mediaBuilders';
import { createTestContext } from '../../test/support/testContext';
import { findHike } from '../storage/hike.repository';
import { findRoutePoints, listRouteOutlines, prepareRoute } from '../storage/route.repository';
import { editHike } from './hike.service';
import { listMedia } from './media.service';
import { attachRoute, findMatchingHike, saveRecordedHike } from './recordedHike.service';
import { findRouteInsights } from './routeInsights.service';
import { updateSettings } from './settings.service';

const buildRoute = (getFields = () => ({})) =>
    prepareRoute(
        buildWalk(361, (index) => ({ altM: 1000 + index, heartRateBpm: 130, ...getFields(index) })),
    );

function saveHike(context, route, fields = {}) {
    const { startAt, durationSec } = route.summary;
    return saveRecordedHike(context, {
        fields: { title: 'Climb', source: 'gpx', startAt, durationSec, ...fields },
        route,
    });
}

const matchRoute = (context, route) => findMatchingHike(context, { ...route.summary, route });
const listHikeRows = (context) => context.journal.read((sql) => sql.getAll('SELECT id FROM hikes'));

describe('saveRecordedHike', () => {
    test('stores every point, and an outline without the outlier', async () => {
        const context = createTestContext();
        const route = buildRoute((index) => (index === 9 ? { lat: 0, lon: 0 } : {}));
        const { id } = await saveHike(context, route);
        const outlines = await context.journal.read((sql) => listRouteOutlines(sql, [id, 'other']));
        expect(await context.journal.read((sql) => findRoutePoints(sql, id))).toHaveLength(361);
        expect([...outlines]).toEqual([[id, route.outline]]);
        expect(route.outline.segments[0]).toHaveLength(2);
    });

    test('prefers an imported figure to the computed one', async () => {
        const hike = await saveHike(createTestContext(), buildRoute(), {
            ascentM: 412,
            distanceM: null,
        });
        expect(hike).toMatchObject({
            ascentM: 412,
            distanceM: expect.closeTo(3600, 0),
            avgHr: 130,
        });
    });

    test('stores no hike when its route cannot be written', async () => {
        const context = createTestContext();
        await context.journal.write((sql) => sql.execute('DROP TABLE routeOutlines'));
        await expect(saveHike(context, buildRoute())).rejects.toThrow('routeOutlines');
        expect(await listHikeRows(context)).toEqual([]);
    });

    test.each([
        [{ durationSec: 31 * 86_400 }, '30 days'],
        [{ durationSec: 0 }, 'no duration'],
        [{ distanceM: 600_000 }, 'The limit is 500 km'],
        [{ maxAltM: 9500 }, 'between -500 m and 9,000 m'],
    ])('refuses %j and names the limit', async (fields, expectedText) => {
        const context = createTestContext();
        await expect(saveHike(context, buildRoute(), fields)).rejects.toThrow(expectedText);
        expect(await listHikeRows(context)).toEqual([]);
    });
});

describe('findMatchingHike', () => {
    test('matches the same route after the hike was moved to another date', async () => {
        const context = createTestContext();
        const { id } = await saveHike(context, buildRoute(), {
            startAt: '2020-01-01T00:00:00.000Z',
        });
        expect(await matchRoute(context, buildRoute())).toEqual({
            hikeId: id,
            title: 'Climb',
            hasRoute: true,
        });
    });

    test.each([
        [
            'a second receiver on the same hike',
            (i) => ({ eastM: 15, elapsedSec: 200 + i * 10 }),
            true,
        ],
        ['the same trail on another day', (i) => ({ elapsedSec: 86_400 + i * 10 }), false],
        ['the hike that follows it', (i) => ({ elapsedSec: 3590 + i * 10 }), false],
        ['another valley at the same time', () => ({ eastM: 20_000 }), false],
    ])('%s', async (_name, getFields, isMatchExpected) => {
        const context = createTestContext();
        await saveHike(context, buildRoute());
        expect((await matchRoute(context, buildRoute(getFields))) !== null).toBe(isMatchExpected);
    });

    test('matches a hike without a route by its time', async () => {
        const context = createTestContext();
        const { id } = await addHike(context, { durationSec: 4000 });
        expect(await matchRoute(context, buildRoute())).toMatchObject({
            hikeId: id,
            hasRoute: false,
        });
    });
});

describe('attachRoute', () => {
    test("keeps the hiker's figures and fills in the missing ones", async () => {
        const context = createTestContext();
        const { id, startAt, durationSec } = await addHike(context, {
            distanceM: 5000,
            ascentM: null,
        });
        await attachRoute(context, {
            hikeId: id,
            route: buildRoute(),
            importedFigures: { distanceM: 3700, ascentM: 412, energyKcal: 900 },
        });
        expect(await context.journal.read((sql) => findHike(sql, id))).toMatchObject({
            energyKcal: 900,
            startAt,
            durationSec,
            distanceM: 5000,
            ascentM: 412,
            movingTimeSec: 3600,
            source: 'manual',
        });
    });

    test('gives the true moving time once a duration that was too short is corrected', async () => {
        const context = createTestContext();
        const { id: hikeId } = await addHike(context, { durationSec: 1800 });
        await attachRoute(context, { hikeId, route: buildRoute() });
        await editHike(context, { hikeId, changes: { durationSec: 4000 } });
        expect((await findRouteInsights(context, hikeId)).time).toMatchObject({
            movingTimeSec: 3600,
            breakTimeSec: 400,
        });
    });

    test.each([
        [null, '2025-05-14T00:30:00.000Z'],
        ['+02:00', '2025-05-14T07:30:00.000Z'],
    ])('in Japan, dates a photo of 09:30 with offset %s at %s', async (utcOffset, takenAt) => {
        const context = createTestContext();
        const hike = await addHike(context);
        const captureTime = buildCaptureTime('2025-05-14T09:30:00', utcOffset);
        await addPhoto(context, hike, { captureTime });
        const route = buildRoute((index) => ({ lat: 35.36 + index / 10_000, lon: 138.73 }));
        await attachRoute(context, { hikeId: hike.id, route });
        expect(await listMedia(context, hike.id)).toMatchObject([{ takenAt }]);
    });

    test("names an exceeded limit in the hiker's units", async () => {
        const context = createTestContext();
        await updateSettings(context, { units: 'imperial' });
        const { id: hikeId } = await addHike(context, { distanceM: null });
        const route = buildRoute((index) => ({ northM: index * 2000 }));
        await expect(attachRoute(context, { hikeId, route })).rejects.toThrow('limit is 311 mi');
    });

    test('never replaces a route', async () => {
        const context = createTestContext();
        const { id } = await saveHike(context, buildRoute());
        await expect(attachRoute(context, { hikeId: id, route: buildRoute() })).rejects.toThrow(
            'already has a route',
        );
    });

    test('says when the hike was deleted', async () => {
        await expect(
            attachRoute(createTestContext(), { hikeId: 'gone', route: buildRoute() }),
        ).rejects.toThrow('no longer');
    });
});
