export interface Palette {
    /** From the zenith to the horizon. */
    sky: [string, string, string];
    sun: string;
    /** The haze that distant ridges fade into. */
    haze: string;
    litRock: string;
    shadedRock: string;
    litSnow: string;
    shadedSnow: string;
    /** The nearest and darkest hill, and the most distant one. */
    hills: [string, string];
    trees: string[];
    /** The share of the peaks' height that snow covers. */
    snowCover: number;
    lakeProbability: number;
    hasStars?: boolean;
}

// prettier-ignore
export const PALETTES = {
    alpine: { sky: ['#1F63B0', '#69A9E0', '#D6EAF5'], sun: '#FFFFFF', haze: '#B5D2E8', litRock: '#B4AFA8', shadedRock: '#53657F', litSnow: '#FFFFFF', shadedSnow: '#A9C2E2', hills: ['#1B3A35', '#4F8073'], trees: ['#10292A', '#17352F'], snowCover: 0.45, lakeProbability: 0.2 },
    meadow: { sky: ['#3D8BCB', '#9CCDEB', '#F3F4DC'], sun: '#FFFBE0', haze: '#C9E0E2', litRock: '#D3C7B5', shadedRock: '#6D7F96', litSnow: '#FFFFFF', shadedSnow: '#BCD0E6', hills: ['#4C7F35', '#8FB86B'], trees: ['#1C4632', '#27573A'], snowCover: 0.18, lakeProbability: 0 },
    lake: { sky: ['#2A74B5', '#86C3E3', '#F4EEDB'], sun: '#FFF6DA', haze: '#BFDCE3', litRock: '#C9B8A5', shadedRock: '#4E6783', litSnow: '#FFFCF5', shadedSnow: '#A8C3E0', hills: ['#17413C', '#4E8B7A'], trees: ['#0E2D2C', '#153B34'], snowCover: 0.4, lakeProbability: 1 },
    winter: { sky: ['#2C5FA3', '#8DB8E2', '#FCE8D8'], sun: '#FFF3DC', haze: '#DCE3F0', litRock: '#9C97A3', shadedRock: '#4A5C82', litSnow: '#FFF7EE', shadedSnow: '#93ADD9', hills: ['#F3F6FC', '#8FA9D0'], trees: ['#1E3A4C', '#2C4C60'], snowCover: 0.8, lakeProbability: 0 },
    autumn: { sky: ['#4C8DB8', '#B5D3DA', '#FBE6BE'], sun: '#FFF1C9', haze: '#E2D9C6', litRock: '#D1B79C', shadedRock: '#666F88', litSnow: '#FFF9EE', shadedSnow: '#B7C2DC', hills: ['#5A3A22', '#B58B4C'], trees: ['#D9892B', '#B85C22', '#E8B040', '#27402F', '#27402F'], snowCover: 0.25, lakeProbability: 0.6 },
    sunrise: { sky: ['#3B4C8C', '#E08E8B', '#FFD98F'], sun: '#FFF4CF', haze: '#F2B49B', litRock: '#D98467', shadedRock: '#59497A', litSnow: '#FFD9B8', shadedSnow: '#9B88B5', hills: ['#231F42', '#7C5A82'], trees: ['#17152F'], snowCover: 0.1, lakeProbability: 0 },
    alpenglow: { sky: ['#27386E', '#8A7DB3', '#F7C3B0'], sun: '#FFE9D6', haze: '#B79CBD', litRock: '#F2936B', shadedRock: '#5B4C7E', litSnow: '#FFD3BA', shadedSnow: '#9A8FC2', hills: ['#171F38', '#4A4F7C'], trees: ['#0F1528'], snowCover: 0.2, lakeProbability: 0.4 },
    dusk: { sky: ['#0C1A3A', '#34508A', '#F0A574'], sun: '#FFF2D8', haze: '#77709A', litRock: '#7C6A8C', shadedRock: '#2B3560', litSnow: '#E5B9B4', shadedSnow: '#6470A5', hills: ['#0A1226', '#2E3C69'], trees: ['#060C1B'], snowCover: 0.3, lakeProbability: 0.4, hasStars: true },
    mist: { sky: ['#7FA3AB', '#C5D8D5', '#F5F0DD'], sun: '#FFFCEB', haze: '#DCE6DD', litRock: '#93A795', shadedRock: '#587678', litSnow: '#FFFFFF', shadedSnow: '#C5D5D8', hills: ['#22423C', '#7FA394'], trees: ['#16302D'], snowCover: 0, lakeProbability: 0.6 },
} satisfies Record<string, Palette>;
