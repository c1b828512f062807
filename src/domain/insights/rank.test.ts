import { formatRank } from './rank';

test.each([
    [1, 'Your biggest climb'],
    [2, 'Your 2nd biggest climb'],
    [3, 'Your 3rd biggest climb'],
    [12, 'Your 12th biggest climb'],
    [21, 'Your 21st biggest climb'],
    [111, 'Your 111th biggest climb'],
])('rank %d reads "%s"', (rank, expected) => {
    expect(formatRank({ figure: 'ascentM', rank })).toBe(expected);
});
