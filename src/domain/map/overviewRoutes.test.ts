import { simplifyLine } from './overviewRoutes';

const buildZigzag = (vertexCount, lat = 47) =>
    Array.from({ length: vertexCount }, (_, index) => ({
        lat: lat + (index % 2) / 100,
        lon: 11 + index / 1000,
    }));

test('a line keeps the vertices that the zoom can show', () => {
    const { segments } = simplifyLine({ id: 'hike', segments: [buildZigzag(50)] }, 14, 100);

    expect(segments[0]).toHaveLength(50);
});

test.each([
    ['one detailed segment', [buildZigzag(500)]],
    [
        'hundreds of segments',
        Array.from({ length: 300 }, (_, index) => buildZigzag(5, 47 + index / 50)),
    ],
])('a line of %s is cut to the vertex budget', (_name, segments) => {
    const vertexCount = simplifyLine({ id: 'hike', segments }, 14, 91).segments.flat().length;

    expect(vertexCount).toBeLessThanOrEqual(91);
    expect(vertexCount).toBeGreaterThanOrEqual(2);
});
