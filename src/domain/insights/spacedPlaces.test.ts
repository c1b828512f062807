import { selectSpacedPlaces } from './spacedPlaces';

const buildItem = (kind, altM, x) => ({ place: { kind, altM }, x });
const isOverlapping = (first, second) => Math.abs(first.x - second.x) < 10;

test('places that do not overlap are all selected', () => {
    const items = [buildItem('hut', 900, 0), buildItem('lake', null, 10)];

    expect(selectSpacedPlaces(items, isOverlapping)).toEqual(items);
});

test('a summit hides a higher place of another kind', () => {
    const summit = buildItem('summit', 1800, 5);

    expect(selectSpacedPlaces([buildItem('viewpoint', 1810, 0), summit], isOverlapping)).toEqual([
        summit,
    ]);
});

test('of two overlapping summits the higher one is selected', () => {
    const higherSummit = buildItem('summit', 1900, 5);

    expect(selectSpacedPlaces([buildItem('summit', 1800, 0), higherSummit], isOverlapping)).toEqual(
        [higherSummit],
    );
});
