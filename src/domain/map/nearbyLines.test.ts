import { findNearbyLines } from './nearbyLines';

const buildLine = (id, lat, ...lonPairs) => ({
    id,
    segments: lonPairs.map((lons) => lons.map((lon) => ({ lat, lon }))),
});

test('a tap between two vertices finds only the line within the tolerance', () => {
    const lines = [buildLine('south', 0, [0, 1]), buildLine('north', 0.001, [0, 1])];

    expect(findNearbyLines(lines, { lat: 0.0007, lon: 0.5 }, 50)).toEqual([lines[1]]);
});

test('a tap in the gap between segments finds nothing', () => {
    const lines = [buildLine('paused', 0, [0, 0.1], [0.2, 0.3])];

    expect(findNearbyLines(lines, { lat: 0, lon: 0.15 }, 100)).toEqual([]);
});

test('a line is found across the 180° meridian', () => {
    const lines = [buildLine('crossing', 0, [179.9, -179.9])];

    expect(findNearbyLines(lines, { lat: 0, lon: -179.99 }, 100)).toEqual(lines);
});
