import { buildSpot } from '../../../test/support/fakePlaceIndex';
import { getCoordinateAt } from './camera';
import { projectLine } from './mercator';
import { selectSummitLabels } from './summitLabels';
import { buildShape } from './svgPath';

const size = { width: 400, height: 400 };
const camera = { x: 0.5, y: 0.5, zoom: 12 };
const getCoordinate = (x, y) => getCoordinateAt({ x, y }, camera, size);

function buildSummit(name, x, y, altM = 2000) {
    const { lat, lon } = getCoordinate(x, y);
    return buildSpot(name, 'summit', lat, lon, altM);
}

function selectNames(summits, space = {}) {
    const area = { left: 0, top: 0, right: 400, bottom: 400 };
    const emptySpace = { camera, size, area, occupiedBoxes: [], routeShapes: [] };
    return selectSummitLabels(summits, { ...emptySpace, ...space }).map(({ name }) => name);
}

test('the higher of two neighbouring summits is named', () => {
    const summits = [buildSummit('Lower', 200, 200, 1500), buildSummit('Higher', 220, 205, 2500)];

    expect(selectNames(summits)).toEqual(['Higher']);
});

test('a name that the edge would cut is left out', () => {
    expect(selectNames([buildSummit('Edge peak', 395, 200)])).toEqual([]);
});

test('a name is left out where a long straight edge of a route passes', () => {
    const routeShapes = [buildShape(projectLine([getCoordinate(0, 210), getCoordinate(400, 210)]))];
    const summits = [buildSummit('On the route', 200, 200), buildSummit('Beside it', 200, 100)];

    expect(selectNames(summits, { routeShapes })).toEqual(['Beside it']);
});
