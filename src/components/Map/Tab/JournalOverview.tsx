import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { Bounds, Coordinate } from '../../../domain/geo';
import { getWorldBounds } from '../../../domain/map/bounds';
import { listJournalItems } from '../../../domain/map/clusters';
import { findNearbyLines } from '../../../domain/map/nearbyLines';
import type { OverviewRoutes } from '../../../domain/map/overviewRoutes';
import type { Place } from '../../../domain/place';
import type { TabParamList } from '../../../navigation/types';
import type { MapType, MapViewport } from '../../../ports/mapView';
import { useAdapters } from '../../../providers/AdaptersContext';
import { useGetOverviewRoutesQuery } from '../../../store/map.store';
import { IconButton } from '../../Common/IconButton';
import { useBackButton } from '../../Common/useBackButton';
import { JournalMap } from '../JournalMap';
import { MapTypeButton } from '../MapTypeButton';
import { getDistanceOrigin } from './describeSpot';
import { FailureCard } from './FailureNotice';
import { MapControls } from './MapControls';
import { MapSheet } from './MapSheet';
import { SearchResults } from './SearchResults';
import { SelectionDetails } from './SelectionDetails';
import { useStyles } from './style';
import { useMapFeatures } from './useMapFeatures';
import { useMapInsets } from './useMapInsets';
import { getSurroundings, useMapSelection } from './useMapSelection';
import { useNearbySpots } from './useNearbySpots';
import { useUserLocation } from './useUserLocation';

const NO_ROUTES: OverviewRoutes = { lines: [], collapsedRoutes: [] };
const EMPTY_HINT =
    'Your routes and places will appear here. Search, or press and hold the map, to add a place.';

interface JournalOverviewProps {
    places: Place[];
    latestHikeBounds: Bounds | null;
    params: TabParamList['Map'];
}

export function JournalOverview({
    places,
    latestHikeBounds,
    params,
}: JournalOverviewProps): ReactElement {
    const styles = useStyles();
    const { haptics } = useAdapters();
    const [viewport, setViewport] = useState<MapViewport | null>(null);
    const [searchText, setSearchText] = useState('');
    const [mapType, setMapType] = useState<MapType>('standard');
    // A phone shows only part of the world's width, so the view is turned to a saved place.
    const [worldBounds] = useState(() => getWorldBounds(places[0]?.lon));
    const startBounds = latestHikeBounds ?? worldBounds;

    const {
        selection,
        selectedOutline,
        focus,
        setFocus,
        selectInView,
        showSelection,
        clearSelection,
    } = useMapSelection(viewport, places, params);
    const location = useUserLocation((coordinate) =>
        setFocus(coordinate ? getSurroundings(coordinate) : { bounds: { ...startBounds } }),
    );
    const nearby = useNearbySpots(viewport, places);
    const routesQuery = useGetOverviewRoutesQuery(viewport ?? skipToken);
    const routes = routesQuery.data ?? NO_ROUTES;
    const { lines, markers } = useMapFeatures({
        viewport,
        routes,
        places,
        nearbySpots: nearby.spots,
        selection,
        selectedOutline,
        userLocation: location.coordinate,
    });

    const origin = getDistanceOrigin(
        location.coordinate,
        latestHikeBounds,
        viewport?.bounds ?? startBounds,
    );
    const isSearching = searchText.trim() !== '';
    const isSheetOpen = selection !== null && !isSearching;
    const isEmpty =
        !latestHikeBounds && places.length === 0 && !selection && nearby.filter === 'off';
    const { insets, setSheetHeight } = useMapInsets(
        isSheetOpen ? selection.type : null,
        nearby.filter !== 'off',
    );

    function closeSearch(): void {
        Keyboard.dismiss();
        setSearchText('');
    }

    function handlePress(coordinate: Coordinate, toleranceM: number): void {
        closeSearch();
        const tappedLines = findNearbyLines(routes.lines, coordinate, toleranceM);
        const items = listJournalItems(
            [],
            tappedLines.map((line) => line.route),
        );
        if (items.length > 0) {
            showSelection(
                items.length === 1 ? items[0] : { type: 'cluster', cluster: { coordinate, items } },
            );
        } else {
            clearSelection();
        }
    }

    function handleLongPress(coordinate: Coordinate): void {
        closeSearch();
        haptics.playSelection();
        selectInView({ type: 'pin', coordinate }, coordinate);
    }

    function handleMarkerPress(markerId: string): void {
        closeSearch();
        const marker = markers.find(({ id }) => id === markerId);
        if (marker?.selection?.type === 'hike') {
            showSelection(marker.selection);
        } else if (marker?.selection) {
            selectInView(marker.selection, marker.coordinate);
        }
    }

    const closeTopLayer = isSearching ? closeSearch : isSheetOpen ? clearSelection : null;
    useBackButton(useIsFocused() ? closeTopLayer : null);

    return (
        <View style={styles.screen}>
            <JournalMap
                accessibilityLabel="Map of your hikes and places"
                isInteractive
                focusBounds={focus?.bounds ?? startBounds}
                focusZoom={focus?.zoom}
                insets={insets}
                lines={lines}
                markers={markers}
                mapType={mapType}
                onPress={handlePress}
                onLongPress={handleLongPress}
                onMarkerPress={handleMarkerPress}
                onViewportChange={setViewport}
            />
            <MapControls
                searchText={searchText}
                onSearchTextChange={setSearchText}
                nearby={nearby}
                hint={isEmpty ? EMPTY_HINT : nearby.hint}
                searchResults={
                    isSearching &&
                    viewport && (
                        <SearchResults
                            text={searchText.trim()}
                            center={viewport.center}
                            origin={origin}
                            places={places}
                            onSelect={(result) => {
                                closeSearch();
                                showSelection(result);
                            }}
                        />
                    )
                }
                buttons={
                    <>
                        <MapTypeButton mapType={mapType} onChange={setMapType} />
                        <IconButton
                            icon={location.isLocating ? 'crosshairs' : 'crosshairs-gps'}
                            accessibilityLabel={
                                location.isLocating ? 'Finding your location' : 'Show my location'
                            }
                            isDisabled={location.isLocating}
                            onPress={location.requestLocation}
                        />
                    </>
                }
            >
                {routesQuery.error && (
                    <FailureCard
                        title="Your routes couldn’t be loaded"
                        error={routesQuery.error}
                        onRetry={routesQuery.refetch}
                    />
                )}
            </MapControls>
            {isSheetOpen && (
                <MapSheet
                    contentKey={selection.type}
                    onClose={clearSelection}
                    onHeightChange={setSheetHeight}
                >
                    <SelectionDetails
                        selection={selection}
                        origin={origin}
                        onSelect={showSelection}
                        onClose={clearSelection}
                    />
                </MapSheet>
            )}
        </View>
    );
}
