import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { getBounds, type Bounds, type Coordinate } from '../../../domain/geo';
import { getBoundsAround } from '../../../domain/map/bounds';
import { findExpansionBounds } from '../../../domain/map/clusters';
import type { MapViewport } from '../../../domain/map/types';
import type { Place } from '../../../domain/place';
import type { RouteOutline } from '../../../domain/route/types';
import type { TabParamList } from '../../../navigation/types';
import { useGetHikeOverviewQuery } from '../../../store/hike.store';
import { refreshSelection, type Selection } from './selection';

const SURROUNDINGS_RADIUS_M = 2500;
/** The sheet covers about this much of the viewport's height. */
const SHEET_FRACTION = 0.3;

export interface Focus {
    bounds: Bounds;
    zoom?: number;
}

export interface MapSelection {
    selection: Selection | null;
    selectedOutline: RouteOutline | null;
    /** Null until something moves the map from its starting view. */
    focus: Focus | null;
    setFocus: (focus: Focus) => void;
    /** Selects what is already in view, and moves the map only to keep it clear of the sheet. */
    selectInView: (selection: Selection, coordinate: Coordinate) => void;
    /** Selects and moves the map to the selection. */
    showSelection: (selection: Selection) => void;
    clearSelection: () => void;
}

export function getSurroundings(coordinate: Coordinate): Focus {
    return { bounds: getBoundsAround(coordinate, SURROUNDINGS_RADIUS_M) };
}

function findFocus(selection: Selection): Focus | null {
    switch (selection.type) {
        case 'hike':
            return { bounds: { ...selection.route.bounds } };
        case 'place':
            return getSurroundings(selection.place);
        case 'spot':
            return getSurroundings(selection.spot);
        default:
            return null;
    }
}

export function useMapSelection(
    viewport: MapViewport | null,
    places: Place[],
    params: TabParamList['Map'],
): MapSelection {
    const [storedSelection, setSelection] = useState<Selection | null>(null);
    const [focus, setFocus] = useState<Focus | null>(null);
    const [shownParams, setShownParams] = useState<TabParamList['Map']>();
    const { currentData: selectedHike } = useGetHikeOverviewQuery(
        storedSelection?.type === 'hike' ? storedSelection.route.hikeId : skipToken,
    );
    const isHikeDeleted = selectedHike === null;
    const selection = useMemo(
        () => (isHikeDeleted ? null : refreshSelection(storedSelection, places)),
        [isHikeDeleted, storedSelection, places],
    );

    function showSelection(newSelection: Selection): void {
        setSelection(newSelection);
        setFocus(findFocus(newSelection) ?? focus);
    }

    function selectInView(newSelection: Selection, coordinate: Coordinate): void {
        if (!viewport) {
            return;
        }
        const expansionBounds =
            newSelection.type === 'cluster' && findExpansionBounds(newSelection.cluster, viewport);
        const { minLat, maxLat } = viewport.bounds;
        setSelection(expansionBounds ? null : newSelection);
        if (expansionBounds) {
            setFocus({ bounds: expansionBounds });
        } else if (coordinate.lat < minLat + SHEET_FRACTION * (maxLat - minLat)) {
            setFocus({ bounds: getBounds([coordinate]), zoom: viewport.zoom });
        }
    }

    // Each navigation to the tab brings a new `params` object, even for the same place.
    const requestedPlace =
        params !== shownParams && places.find(({ id }) => id === params?.placeId);
    if (requestedPlace) {
        setShownParams(params);
        showSelection({ type: 'place', place: requestedPlace });
    }

    return {
        selection,
        selectedOutline: selectedHike?.outline ?? null,
        focus,
        setFocus,
        selectInView,
        showSelection,
        clearSelection: () => setSelection(null),
    };
}
