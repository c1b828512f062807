import { formatAltitude, formatCount } from './format';
import {
    PLACE_KIND_LABELS,
    PLACE_KINDS,
    type PlaceKind,
    type PlaceSummary,
    type Spot,
} from './place';
import type { UnitSystem } from './settings';
import { foldText, getSearchTerms } from './text';

export interface PlaceGroup {
    kind: PlaceKind;
    places: PlaceSummary[];
    reachedCount: number;
}

export function filterPlacesByName<Item extends Spot>(places: Item[], searchText: string): Item[] {
    const terms = getSearchTerms(searchText);
    return places.filter((place) => terms.every((term) => foldText(place.name).includes(term)));
}

/** Returns one group for each kind that has places. */
export function groupPlacesByKind(places: PlaceSummary[]): PlaceGroup[] {
    return PLACE_KINDS.map((kind) => {
        const kindPlaces = places.filter((place) => place.kind === kind);
        return {
            kind,
            places: kindPlaces,
            reachedCount: kindPlaces.filter((place) => place.reached).length,
        };
    }).filter((group) => group.places.length > 0);
}

/** "Summit · 1,864 m" */
export function formatKindAndAltitude(
    { kind, altM }: Pick<Spot, 'kind' | 'altM'>,
    units: UnitSystem,
): string {
    const label = PLACE_KIND_LABELS[kind].singular;
    return altM === null ? label : `${label} · ${formatAltitude(altM, units)}`;
}

export function formatVisitCount(visitCount: number): string {
    return visitCount === 0 ? 'not visited yet' : formatCount(visitCount, 'visit');
}
