import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import type { Hike, HikeOverview, PlaceLink } from '../hike';
import {
    MAX_ALTITUDE_M,
    MAX_ASCENT_M,
    MAX_DISTANCE_M,
    MAX_TITLE_LENGTH,
    MIN_ALTITUDE_M,
} from '../limits';
import type { UnitSystem } from '../settings';
import { ALTITUDE_UNITS, DISTANCE_UNITS } from '../units';
import {
    EMPTY_DURATION_INPUT,
    formatDurationInput,
    parseDurationInput,
    type DurationInput,
} from './duration';
import { acceptInput, createFieldSchema } from './fieldSchema';
import { formatFigureInput, parseFigureInput, type FigureFormat } from './figure';
import type { ParseResult } from './parseResult';
import { parseNameInput, parseNotesInput } from './text';

export const FIGURE_NAMES = [
    'distanceM',
    'ascentM',
    'descentM',
    'maxAltM',
    'avgHr',
    'maxHr',
    'energyKcal',
] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

export interface HikeFormValues extends Record<FigureName, string> {
    title: string;
    startAt: string;
    durationSec: DurationInput;
    notes: string;
    placeLinks: PlaceLink[];
}

/** The fields that the hiker changed. For a new hike, that is every field. */
export type HikeChanges = Partial<
    Pick<Hike, FigureName | 'title' | 'startAt' | 'durationSec' | 'notes'> & {
        placeLinks: PlaceLink[];
    }
>;

const HEART_RATE_FORMAT: FigureFormat = {
    symbol: 'bpm',
    factor: 1,
    decimalCount: 0,
    min: 20,
    max: 255,
    isInteger: true,
};

export function getAltitudeFormat(units: UnitSystem): FigureFormat {
    const { symbol, meters } = ALTITUDE_UNITS[units];
    return { symbol, factor: meters, decimalCount: 0, min: MIN_ALTITUDE_M, max: MAX_ALTITUDE_M };
}

export function getFigureFormats(units: UnitSystem): Record<FigureName, FigureFormat> {
    const { symbol, meters } = DISTANCE_UNITS[units];
    const climbFormat = { ...getAltitudeFormat(units), min: 0, max: MAX_ASCENT_M };
    return {
        distanceM: { symbol, factor: meters, decimalCount: 2, min: 0, max: MAX_DISTANCE_M },
        ascentM: climbFormat,
        descentM: climbFormat,
        maxAltM: getAltitudeFormat(units),
        avgHr: HEART_RATE_FORMAT,
        maxHr: HEART_RATE_FORMAT,
        energyKcal: { symbol: 'kcal', factor: 1, decimalCount: 0, min: 0, max: 500_000 },
    };
}

/** Returns the form's first values: those of `overview`, or blanks for a new hike. */
export function getHikeFormValues(
    overview: HikeOverview | null,
    units: UnitSystem,
): HikeFormValues {
    const hike = overview?.hike;
    return {
        title: hike?.title ?? '',
        startAt: hike?.startAt ?? new Date(new Date().setSeconds(0, 0)).toISOString(),
        durationSec: hike ? formatDurationInput(hike.durationSec) : EMPTY_DURATION_INPUT,
        ...mapValues(getFigureFormats(units), (format, name) =>
            formatFigureInput(hike?.[name as FigureName] ?? null, format),
        ),
        notes: hike?.notes ?? '',
        placeLinks: overview?.places.map(({ id, reached }) => ({ placeId: id, reached })) ?? [],
    };
}

function parseTitleInput(input: string): ParseResult<string> {
    return parseNameInput(input, MAX_TITLE_LENGTH, 'Give your hike a title.');
}

/** `savedValues` is undefined for a new hike. */
export function createHikeFormSchema(
    units: UnitSystem,
    savedValues?: HikeFormValues,
): z.ZodType<HikeChanges, HikeFormValues> {
    return z.object({
        title: createFieldSchema(parseTitleInput, savedValues?.title),
        startAt: createFieldSchema(acceptInput<string>, savedValues?.startAt),
        durationSec: createFieldSchema(parseDurationInput, savedValues?.durationSec),
        ...mapValues(getFigureFormats(units), (format, name) =>
            createFieldSchema(
                (text: string) => parseFigureInput(text, format),
                savedValues?.[name as FigureName],
            ),
        ),
        notes: createFieldSchema(parseNotesInput, savedValues?.notes),
        placeLinks: createFieldSchema(acceptInput<PlaceLink[]>, savedValues?.placeLinks),
    });
}
