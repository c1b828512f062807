import { buildLegTrack, getLegCoordinate } from '../../../test/support/routeLegs';
import { findDistanceAlongTrack } from './projection';

test('a coordinate beside a long edge is projected onto it', () => {
    const track = buildLegTrack([{ lengthM: 1000 }], { stepSec: 1000 });

    expect(findDistanceAlongTrack(track, getLegCoordinate(400, 30), 50)).toBeCloseTo(400, 0);
});

test('a coordinate beyond the tolerance is not on the route', () => {
    expect(
        findDistanceAlongTrack(buildLegTrack([{ lengthM: 1000 }]), getLegCoordinate(400, 60), 50),
    ).toBeNull();
});

test('a coordinate in a gap is not on the route', () => {
    const track = buildLegTrack([
        { lengthM: 500 },
        { lengthM: 1000, isGap: true },
        { lengthM: 500 },
    ]);

    expect(findDistanceAlongTrack(track, getLegCoordinate(1000), 50)).toBeNull();
});

test('a coordinate beyond the 180° meridian is found', () => {
    const track = buildLegTrack([{ lengthM: 2000 }], { startLon: 179.99 });

    expect(findDistanceAlongTrack(track, getLegCoordinate(1800, 0, 179.99), 50)).toBeCloseTo(
        1800,
        -1,
    );
});
