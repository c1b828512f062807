import { formatInteger } from '../format';

export const RANKED_FIGURES = ['ascentM', 'distanceM', 'maxAltM', 'durationSec'] as const;
export type RankedFigure = (typeof RANKED_FIGURES)[number];

export interface HikeRank {
    figure: RankedFigure;
    value: number;
    /** 1 is the greatest. Equal values share a rank. */
    rank: number;
    /** The number of hikes that have the figure, this one included. */
    hikeCount: number;
}

const SUPERLATIVES: Record<RankedFigure, string> = {
    ascentM: 'biggest climb',
    distanceM: 'longest hike',
    maxAltM: 'highest hike',
    durationSec: 'longest time out',
};

/** Hermes has no `Intl.PluralRules`. */
function formatOrdinal(rank: number): string {
    const isTeen = Math.floor(rank / 10) % 10 === 1;
    const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
    return `${formatInteger(rank)}${suffix}`;
}

/** "Your biggest climb" or "Your 2nd biggest climb" */
export function formatRank({ figure, rank }: Pick<HikeRank, 'figure' | 'rank'>): string {
    const superlative = SUPERLATIVES[figure];
    return rank === 1 ? `Your ${superlative}` : `Your ${formatOrdinal(rank)} ${superlative}`;
}
