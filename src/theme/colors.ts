import type { PlaceKind } from '../domain/place';

const constantColors = {
    /** The tab bar, icon buttons and summary cards. */
    slate: '#234551',
    mint: '#7EDFCB',
    onSlate: '#FFFFFF',
    onSlateSecondary: '#B9CBCF',
    /** Behind text and icons that lie on a photo. */
    scrim: 'rgba(13, 22, 24, 0.68)',
    backdrop: 'rgba(13, 22, 24, 0.5)',
    shadow: 'rgba(13, 22, 24, 0.18)',
    viewerBackground: '#000000',
    unsavedSpot: '#7C8A8E',
    gradeGentle: '#2A9D87',
    gradeSteep: '#E09A1B',
    gradeVerySteep: '#D1495B',
};

export const lightColors = {
    ...constantColors,
    isDark: false,
    background: '#E6EEEB',
    surface: '#FFFFFF',
    text: '#0D1618',
    textSecondary: '#55676B',
    tint: '#17786A',
    /** Tinted text on `background`, where `tint` has too little contrast. */
    link: '#146D60',
    action: '#234551',
    onAction: '#FFFFFF',
    divider: '#DCE4E2',
    danger: '#BE3560',
    mapLand: '#EEE9D8',
    mapSea: '#C3DCD8',
    mapPark: '#D5DDB8',
    mapRoad: '#FBF8EE',
    mapBorder: '#CDC2A3',
    mapGrid: 'rgba(120, 100, 40, 0.09)',
    /** A `boxShadow` that sets a control apart from the map. */
    mapControlShadow: '0 1px 6px rgba(13, 22, 24, 0.2)',
    sky: '#D5E9E3',
    sun: '#F7E3B0',
    /** From the farthest ridge to the nearest. */
    ridges: ['#9CCFC3', '#5FAA9D', '#33747A', '#234551'],
    placeKinds: {
        summit: '#B4532A',
        hut: '#8A5A2B',
        lake: '#2277B5',
        viewpoint: '#7A55B8',
        pass: '#17786A',
        waterfall: '#12808F',
        other: '#55676B',
    } satisfies Record<PlaceKind, string>,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
    ...constantColors,
    isDark: true,
    background: '#0D1618',
    surface: '#182529',
    text: '#F2F7F6',
    textSecondary: '#9DB1B4',
    tint: '#5FD0BA',
    link: '#5FD0BA',
    action: '#7EDFCB',
    onAction: '#0D1618',
    divider: '#27383D',
    danger: '#F27C9F',
    mapLand: '#1E2E2F',
    mapSea: '#0F1C22',
    mapPark: '#213A32',
    mapRoad: '#34484A',
    mapBorder: '#41585A',
    mapGrid: 'rgba(185, 203, 207, 0.07)',
    mapControlShadow: '0 0 0 1px #41585A',
    sky: '#1B3239',
    sun: '#E9DDB8',
    ridges: ['#2F5F62', '#28535A', '#1E4049', '#142C34'],
    placeKinds: {
        summit: '#EE9268',
        hut: '#D6A56E',
        lake: '#6CB6EC',
        viewpoint: '#B79BE8',
        pass: '#5FD0BA',
        waterfall: '#56C4D3',
        other: '#9DB1B4',
    },
};

/** The names of the tokens that hold one colour. */
export type ColorName = {
    [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

/** Adds an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
    return (
        hexColor +
        Math.round(opacity * 255)
            .toString(16)
            .padStart(2, '0')
    );
}
