import Alea from 'alea';
import { createNoise2D } from 'simplex-noise';

/** Equal seeds give equal sequences. */
export interface Random {
    getNumber(min: number, max: number): number;
    pickItem<Item>(items: readonly Item[]): Item;
    /** Smooth noise within about ±1, with one feature per unit of `x`. Channels are independent. */
    getNoise(x: number, channel: number, octaveCount?: number): number;
}

export function createRandom(seed: string): Random {
    const getFraction = Alea(seed);
    const getSimplexNoise = createNoise2D(getFraction);
    return {
        getNumber: (min, max) => min + (max - min) * getFraction(),
        pickItem: (items) => items[Math.floor(getFraction() * items.length)],
        getNoise(x, channel, octaveCount = 1) {
            let sum = 0;
            for (let octave = 0; octave < octaveCount; octave++) {
                sum +=
                    getSimplexNoise(x * 2 ** octave, channel * 7.3 + octave * 31.7) / 2 ** octave;
            }
            return sum;
        },
    };
}

export function interpolate(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}
