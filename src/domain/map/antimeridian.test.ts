import { splitAtAntimeridian } from './antimeridian';

test('a line that does not cross stays whole', () => {
    const line = [
        { lat: 51, lon: -0.1 },
        { lat: 51, lon: 0.1 },
    ];

    expect(splitAtAntimeridian(line)).toEqual([line]);
});

test.each([1, -1])('a line from side %d is cut where it meets the meridian', (side) => {
    const start = { lat: 10, lon: side * 179 };
    const end = { lat: 14, lon: side * -177 };

    expect(splitAtAntimeridian([start, end])).toEqual([
        [start, { lat: 11, lon: expect.closeTo(side * 180) }],
        [{ lat: 11, lon: expect.closeTo(side * -180) }, end],
    ]);
});
