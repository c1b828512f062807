import { addPlace } from '../../test/support/builders';
import { createFailingPlaceIndex, createFakePlaceIndex } from '../../test/support/fakePlaceIndex';
import { buildLine, buildSpotAt } from '../../test/support/suggestionBuilders';
import { createPickedFile, createTestContext } from '../../test/support/testContext';
import { reviewGpxFiles } from './gpxReview.service';
import { findRoutePlaces, findSummitTitle } from './routePlaces.service';

const createContext = (spots) => createTestContext({ placeIndex: createFakePlaceIndex(spots) });
const findNames = async (context, points) =>
    (await findRoutePlaces(context, points)).map(({ spot }) => spot.name);

test.each([
    ['summit', 45, [{ reached: true }]],
    ['summit', 55, [{ reached: false }]],
    ['summit', 210, []],
    ['hut', 70, [{ reached: true }]],
    ['pass', 70, [{ reached: true }]],
    ['viewpoint', 70, [{ reached: false }]],
    ['waterfall', 90, [{ reached: true }]],
    ['lake', 240, [{ reached: true }]],
    ['lake', 490, [{ reached: false }]],
    ['other', 0, []],
])('a %s %s m beside the line between two points gives %j', async (kind, offsetM, expected) => {
    const context = createContext([buildSpotAt('Place', kind, 1125, offsetM)]);
    expect(await findRoutePlaces(context, buildLine())).toMatchObject(expected);
});

describe('three places along a line', () => {
    const spots = [
        buildSpotAt('Third', 'hut', 3500, 0),
        buildSpotAt('Second', 'summit', 600, 0),
        buildSpotAt('First', 'lake', 550, 100),
    ];

    test('are in route order', async () => {
        const names = await findNames(createContext(spots), buildLine(4000, 0));
        expect(names).toEqual(['Third', 'Second', 'First']);
    });

    test('appear once on the way out and back', async () => {
        const points = [...buildLine(0, 4000), ...buildLine(4000, 0)];
        expect(await findNames(createContext(spots), points)).toEqual(['First', 'Second', 'Third']);
    });
});

test.each([
    ['two segments', [...buildLine(0, 500), ...buildLine(1500, 2000, 1)]],
    ['two points 3 km apart', [...buildLine(0, 500), ...buildLine(3500, 4000)]],
])('ignores a place in the gap between %s', async (_description, points) => {
    expect(await findNames(createContext([buildSpotAt('Gap', 'summit', 1000, 0)]), points)).toEqual(
        [],
    );
});

test.each([
    [1950, ['Main']],
    [2050, ['Main', 'Neighbour']],
])(
    'beside a reached summit of 2,000 m, a missed one of %s m gives %j',
    async (altM, expectedNames) => {
        const context = createContext([
            buildSpotAt('Main', 'summit', 1500, 0, 2000),
            buildSpotAt('Neighbour', 'summit', 1600, 150, altM),
        ]);
        expect(await findNames(context, buildLine())).toEqual(expectedNames);
    },
);

test('finds a saved place that the gazetteer lacks', async () => {
    const context = createContext([]);
    await addPlace(context, buildSpotAt('My bench', 'viewpoint', 2000, 10));
    expect(await findNames(context, buildLine())).toEqual(['My bench']);
});

test('gives a place once, as saved, when the gazetteer has it too', async () => {
    const context = createContext([buildSpotAt('Falcon Peak', 'summit', 2000, 10)]);
    const misplacedSpot = { ...buildSpotAt('falcon peak', 'summit', 2000, 300), providerId: null };
    const place = await addPlace(context, misplacedSpot);
    expect(await findRoutePlaces(context, buildLine())).toMatchObject([
        { spot: place, reached: true },
    ]);
});

test('the title is the highest summit that was reached', async () => {
    const context = createContext([
        buildSpotAt('Lower', 'summit', 500, 0, 2000),
        buildSpotAt('Higher', 'summit', 1500, 0, 2200),
        buildSpotAt('Missed', 'summit', 2500, 150, 2400),
        buildSpotAt('High Hut', 'hut', 3500, 0, 2600),
    ]);
    expect(await findSummitTitle(context, buildLine())).toBe('Higher');
});

test('a summit without an altitude can be the title', async () => {
    const context = createContext([buildSpotAt('Knoll', 'summit', 500, 0)]);
    expect(await findSummitTitle(context, buildLine())).toBe('Knoll');
});

test('there is no title when the gazetteer fails', async () => {
    const context = createTestContext({ placeIndex: createFailingPlaceIndex() });
    expect(await findSummitTitle(context, buildLine())).toBeNull();
});

test.each([
    ['', 'Falcon Peak'],
    ['Sunday outing', 'Sunday outing'],
])('a GPX track named "%s" gets the title %s', async (trackName, expectedTitle) => {
    const context = createContext([buildSpotAt('Falcon Peak', 'summit', 500, 0)]);
    const points = buildLine().map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`);
    const gpx = `<gpx><trk><name>${trackName}</name><trkseg>${points.join('')}</trkseg></trk></gpx>`;
    const [review] = await reviewGpxFiles(context, [
        createPickedFile(context.sandbox, 'a.gpx', gpx),
    ]);
    expect(review.hikes).toMatchObject([{ title: expectedTitle }]);
});
