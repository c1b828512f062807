import type { Coordinate } from './geo';

export const PLACE_KINDS = [
    'summit',
    'hut',
    'lake',
    'viewpoint',
    'pass',
    'waterfall',
    'other',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PLACE_KIND_LABELS: Record<PlaceKind, { singular: string; plural: string }> = {
    summit: { singular: 'Summit', plural: 'Summits' },
    hut: { singular: 'Hut', plural: 'Huts' },
    lake: { singular: 'Lake', plural: 'Lakes' },
    viewpoint: { singular: 'Viewpoint', plural: 'Viewpoints' },
    pass: { singular: 'Pass', plural: 'Passes' },
    waterfall: { singular: 'Waterfall', plural: 'Waterfalls' },
    other: { singular: 'Other', plural: 'Other places' },
};

/** A named point that may not be saved yet: a gazetteer record or a GPX waypoint. */
export interface Spot extends Coordinate {
    name: string;
    kind: PlaceKind;
    altM: number | null;
    /** The gazetteer's identifier, or null when the point has another origin. */
    providerId: string | null;
}

export interface Place extends Spot {
    id: string;
    notes: string;
    createdAt: string;
}

export interface PlaceSummary extends Place {
    /** The number of linked hikes. */
    visitCount: number;
    /** True when any linked hike reached the place. */
    reached: boolean;
}

export interface PlaceVisit {
    hikeId: string;
    title: string;
    startAt: string;
    distanceM: number | null;
    reached: boolean;
}

export interface PlaceDetail {
    place: Place;
    /** Newest first. */
    visits: PlaceVisit[];
}

export function getSpotKey({ providerId, name, kind, lat, lon }: Spot): string {
    return providerId ?? [name, kind, lat, lon].join();
}

export function buildPlace(id: string, spot: Spot, notes = ''): Place {
    const { name, kind, lat, lon, altM, providerId } = spot;
    return {
        id,
        name,
        kind,
        lat,
        lon,
        altM,
        providerId,
        notes,
        createdAt: new Date().toISOString(),
    };
}
