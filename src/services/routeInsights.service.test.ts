import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { addPhoto } from '../../test/support/mediaBuilders';
import { addHikeWithLegs, getLegCoordinate } from '../../test/support/routeLegs';
import { createTestContext } from '../../test/support/testContext';
import { findRouteInsights, listHikeRanks } from './routeInsights.service';

const SUMMIT_LEGS = [
    { lengthM: 2000, riseM: 400 },
    { lengthM: 0, durationSec: 1200 },
    { lengthM: 2000, riseM: -500 },
];

let context;

async function getInsights(legs, fields) {
    const hike = await addHikeWithLegs(context, legs, fields);
    return findRouteInsights(context, hike.id);
}

beforeEach(() => {
    context = createTestContext();
});

describe('findRouteInsights', () => {
    test('returns null for a hike without a route', async () => {
        const hike = await addHike(context);

        expect(await findRouteInsights(context, hike.id)).toBeNull();
    });

    test("repeats the hike's own figures exactly", async () => {
        const { hike, track, time, altitudeRange } = await getInsights(SUMMIT_LEGS);

        expect(track.lengthM).toBe(hike.distanceM);
        expect(time.movingTimeSec).toBe(hike.movingTimeSec);
        expect(time.movingTimeSec + time.breakTimeSec).toBe(hike.durationSec);
        expect(altitudeRange.highest.altM).toBe(hike.maxAltM);
    });

    test('prefers edited headline figures to computed ones', async () => {
        const { time, altitudeRange } = await getInsights(SUMMIT_LEGS, {
            distanceM: 5000,
            movingTimeSec: 4000,
            maxAltM: 1410,
        });

        expect(time.movingPaceSecPerKm).toBe(800);
        expect(altitudeRange.highest.altM).toBe(1410);
    });

    test('omits the times when an edited duration is shorter than the moving time', async () => {
        expect((await getInsights(SUMMIT_LEGS, { durationSec: 600 })).time).toBeNull();
    });

    test('locates the lowest and the highest point', async () => {
        const { altitudeRange } = await getInsights(SUMMIT_LEGS);

        expect(altitudeRange).toMatchObject({
            highest: { distanceM: expect.closeTo(2000, -2) },
            lowest: { distanceM: expect.closeTo(4000, -2), altM: expect.closeTo(900, -1.3) },
        });
    });

    test('does not join the line across a gap', async () => {
        const { line } = await getInsights([
            { lengthM: 500 },
            { lengthM: 900, isGap: true },
            { lengthM: 500 },
        ]);

        expect(line.segments).toHaveLength(2);
    });

    test('omits every section for a single point', async () => {
        expect(await getInsights([])).toMatchObject({
            splits: { metric: [], imperial: [] },
            time: null,
            climbs: [],
            heartRateHistogram: null,
        });
    });

    test('positions only the linked places that the route passes', async () => {
        const hike = await addHikeWithLegs(context, SUMMIT_LEGS);
        await linkPlace(
            context,
            hike,
            await addPlace(context, { altM: 1400, ...getLegCoordinate(2000, 40) }),
        );
        await linkPlace(
            context,
            hike,
            await addPlace(context, { altM: 900, ...getLegCoordinate(2000, 900) }),
        );

        const { places } = await findRouteInsights(context, hike.id);

        expect(places).toMatchObject([
            { sample: { distanceM: expect.closeTo(2000, -1) } },
            { sample: null },
        ]);
    });

    test('positions a photo on the route', async () => {
        const hike = await addHikeWithLegs(context, SUMMIT_LEGS);
        await addPhoto(context, hike, { coordinate: getLegCoordinate(1200) });

        const { mediaPositions } = await findRouteInsights(context, hike.id);

        expect(mediaPositions).toMatchObject([{ distanceM: expect.closeTo(1200, -1) }]);
    });
});

describe('listHikeRanks', () => {
    test('ranks each figure among the hikes that have it, best first', async () => {
        const hike = await addHike(context, { distanceM: 20_000, ascentM: 900, durationSec: 100 });
        await addHike(context, { distanceM: 10_000, ascentM: 1200 });
        await addHike(context, { distanceM: 5000, ascentM: null });

        expect(await listHikeRanks(context, hike.id)).toMatchObject([
            { figure: 'distanceM', rank: 1, hikeCount: 3 },
            { figure: 'ascentM', rank: 2, hikeCount: 2 },
            { figure: 'durationSec', rank: 3, hikeCount: 3 },
        ]);
    });

    test('gives equal figures the same rank', async () => {
        await addHike(context);
        const hike = await addHike(context);

        expect((await listHikeRanks(context, hike.id)).map(({ rank }) => rank)).toEqual([1, 1, 1]);
    });

    test("returns nothing for the journal's only hike", async () => {
        const hike = await addHike(context);

        expect(await listHikeRanks(context, hike.id)).toEqual([]);
    });
});
