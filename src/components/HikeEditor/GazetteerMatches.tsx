import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';

import { formatCoordinate, formatDistance } from '../../domain/format';
import { getDistanceM, type Coordinate } from '../../domain/geo';
import { findSavedPlace } from '../../domain/map/spots';
import { getSpotKey, type Place, type Spot } from '../../domain/place';
import { formatKindAndAltitude } from '../../domain/placeGroups';
import { useSaveSpotMutation, useSearchSpotsQuery } from '../../store/map.store';
import { useUnits } from '../../store/settings.store';
import { RowGroup } from '../Common/Card';
import { GroupHeading } from '../Common/Heading';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { ErrorNotice } from '../Common/MessageCard';
import { PlaceBadge } from '../Common/PlaceBadge';

const MIN_SEARCH_LENGTH = 2;
const MAX_MATCH_COUNT = 8;

interface GazetteerMatchesProps {
    searchText: string;
    /** The start of the hike's route, if it has one. */
    routeStart?: Coordinate;
    savedPlaces: Place[];
    onSaved: (placeId: string) => void;
}

/** The unsaved gazetteer records that match. Pressing one saves it as a place. */
export function GazetteerMatches({
    searchText,
    routeStart,
    savedPlaces,
    onSaved,
}: GazetteerMatchesProps): ReactElement | null {
    const units = useUnits();
    const isSearching = searchText.length >= MIN_SEARCH_LENGTH;
    const search = useSearchSpotsQuery(
        isSearching ? { text: searchText, center: routeStart } : skipToken,
    );
    const [saveSpot, saving] = useSaveSpotMutation();
    const spots = (search.data ?? [])
        .filter((spot) => !findSavedPlace(spot, savedPlaces))
        .slice(0, MAX_MATCH_COUNT);
    const errorMessage = (search.error ?? saving.error)?.message;
    if (!isSearching || (spots.length === 0 && !errorMessage)) {
        return null;
    }

    function formatLocation(spot: Spot): string {
        return routeStart
            ? `${formatDistance(getDistanceM(routeStart, spot), units)} from the start`
            : formatCoordinate(spot);
    }

    async function chooseSpot(spot: Spot): Promise<void> {
        const { data: place } = await saveSpot(spot);
        if (place) {
            onSaved(place.id);
        }
    }

    return (
        <>
            <GroupHeading isInList title="From the map" />
            {errorMessage && <ErrorNotice message={errorMessage} />}
            <RowGroup>
                {spots.map((spot) => (
                    <ListRow
                        key={getSpotKey(spot)}
                        leading={<PlaceBadge kind={spot.kind} />}
                        title={spot.name}
                        subtitle={`${formatKindAndAltitude(spot, units)} · ${formatLocation(spot)}`}
                        trailing={<Icon name="plus" color="tint" />}
                        isDisabled={saving.isLoading}
                        onPress={() => chooseSpot(spot)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
