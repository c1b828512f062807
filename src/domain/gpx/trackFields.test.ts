import { MAX_NOTES_LENGTH } from '../limits';
import { getStatedFigures, getTrackNotes } from './trackFields';

test('placeholder totals are ignored', () => {
    const statistics = { Ascent: 65535, Descent: 1e25, Calories: 65535 };
    expect(getStatedFigures({ statistics }, { distanceM: 100_000 })).toEqual({
        ascentM: null,
        descentM: null,
        energyKcal: null,
    });
});

test('a stated ascent above the distance is ignored', () => {
    const statistics = { Ascent: 9999 };
    expect(getStatedFigures({ statistics }, { distanceM: 6000 }).ascentM).toBeNull();
});

test('long notes are not cut inside a surrogate pair', () => {
    const keptText = 'a'.repeat(MAX_NOTES_LENGTH - 1);
    expect(getTrackNotes({ description: `${keptText}🥾` })).toBe(keptText);
});
