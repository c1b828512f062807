import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState, type ReactElement } from 'react';

import { getBoundsAround } from '../../domain/map/bounds';
import type { Place } from '../../domain/place';
import type { MapLine, MapMarker, MapViewport } from '../../ports/mapView';
import { useGetOverviewRoutesQuery } from '../../store/map.store';
import { Card } from '../Common/Card';
import { IconButton } from '../Common/IconButton';
import { JournalMap } from './JournalMap';
import { useStyles } from './style';

const RADIUS_M = 1500;
const NO_LINES: MapLine[] = [];

/** A place and the routes around it, on a small map that opens the Map tab. */
export function PlaceMap({ place }: { place: Place }): ReactElement {
    const { id, name, kind, lat, lon } = place;
    const styles = useStyles();
    const navigation = useNavigation();
    const [viewport, setViewport] = useState<MapViewport | null>(null);
    const { data: routes } = useGetOverviewRoutesQuery(viewport ?? skipToken);
    const focusBounds = useMemo(() => getBoundsAround({ lat, lon }, RADIUS_M), [lat, lon]);
    const marker: MapMarker = {
        id,
        coordinate: { lat, lon },
        appearance: { type: 'place', kind, isSaved: true, isSelected: true },
        accessibilityLabel: `Position of ${name}`,
    };
    const openMapTab = (): void =>
        navigation.navigate('Tabs', { screen: 'Map', params: { placeId: id } }, { pop: true });
    return (
        <Card isFlush style={styles.placeMap}>
            <JournalMap
                accessibilityLabel={`Map around ${name}`}
                isInteractive={false}
                focusBounds={focusBounds}
                lines={routes?.lines ?? NO_LINES}
                onViewportChange={setViewport}
                markers={[marker]}
                onPress={openMapTab}
            />
            <IconButton
                icon="arrow-expand"
                accessibilityLabel="Show on the map"
                onPress={openMapTab}
                style={styles.placeMapButton}
            />
        </Card>
    );
}
