import type { Media } from './media';
import type { Place } from './place';
import type { RouteOutline } from './route/types';

export const HIKE_SOURCES = ['manual', 'health', 'gpx'] as const;
export type HikeSource = (typeof HIKE_SOURCES)[number];

/** Figures are metric, and null when unknown. Timestamps are `Date.toISOString()` strings. */
export interface Hike {
    id: string;
    title: string;
    startAt: string;
    durationSec: number;
    movingTimeSec: number | null;
    distanceM: number | null;
    ascentM: number | null;
    descentM: number | null;
    maxAltM: number | null;
    avgHr: number | null;
    maxHr: number | null;
    energyKcal: number | null;
    notes: string;
    source: HikeSource;
    healthWorkoutId: string | null;
    importFingerprint: string | null;
    edited: boolean;
    /** The hiker's explicit choice. Null selects the earliest photo. */
    coverMediaId: string | null;
    createdAt: string;
    updatedAt: string;
}

export type NewHike = Pick<Hike, 'title' | 'startAt' | 'durationSec' | 'source'> &
    Partial<Omit<Hike, 'id' | 'createdAt' | 'updatedAt'>>;

export interface PlaceLink {
    placeId: string;
    reached: boolean;
}

export interface LinkedPlace extends Place {
    reached: boolean;
}

/** A hike with all that its card and its detail screen show, short of the full route. */
export interface HikeOverview {
    hike: Hike;
    cover: Media | null;
    outline: RouteOutline | null;
    /** Reached places first, then by altitude. */
    places: LinkedPlace[];
}

/** The position of a hike in the list, which is ordered by these two fields. */
export type HikeCursor = Pick<Hike, 'startAt' | 'id'>;

export interface JournalTotals {
    hikeCount: number;
    distanceM: number | null;
}

export function buildHike(id: string, fields: NewHike): Hike {
    const now = new Date().toISOString();
    return {
        id,
        movingTimeSec: null,
        distanceM: null,
        ascentM: null,
        descentM: null,
        maxAltM: null,
        avgHr: null,
        maxHr: null,
        energyKcal: null,
        notes: '',
        healthWorkoutId: null,
        importFingerprint: null,
        edited: false,
        coverMediaId: null,
        createdAt: now,
        updatedAt: now,
        ...fields,
    };
}

export function getPaceSecPerKm(
    durationSec: number | null,
    distanceM: number | null,
): number | null {
    return durationSec && distanceM ? durationSec / (distanceM / 1000) : null;
}
