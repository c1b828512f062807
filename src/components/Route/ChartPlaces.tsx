import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RoutePlace } from '../../domain/insights/routeInsights';
import { selectSpacedPlaces } from '../../domain/insights/spacedPlaces';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from '../Common/Icon';
import { PLACE_KIND_ICONS } from '../Common/PlaceBadge';
import { PLACE_MARKER_SIZE, useChartStyles } from './chart.style';
import type { ChartFrame } from './chartFrame';

const LINE_CLEARANCE = 4;

/** The linked places that the route passes, each just above the elevation curve. */
export function ChartPlaces({
    places,
    frame,
}: {
    places: RoutePlace[];
    frame: ChartFrame;
}): ReactElement {
    const styles = useChartStyles();
    const colors = useColors();
    const markers = places.flatMap(({ place, sample }) =>
        sample && sample.altM !== null
            ? {
                  place,
                  left: frame.getX(sample.distanceM) - PLACE_MARKER_SIZE / 2,
                  top: Math.max(0, frame.getY(sample.altM) - PLACE_MARKER_SIZE - LINE_CLEARANCE),
              }
            : [],
    );
    const spacedMarkers = selectSpacedPlaces(
        markers,
        (first, second) =>
            Math.hypot(first.left - second.left, first.top - second.top) < PLACE_MARKER_SIZE,
    );
    return (
        <View style={styles.overlay}>
            {spacedMarkers.map(({ place, left, top }) => (
                <View
                    key={place.id}
                    testID={`profile-place-${place.name}`}
                    style={[
                        styles.placeMarker,
                        { left, top, backgroundColor: colors.placeKinds[place.kind] },
                    ]}
                >
                    <Icon name={PLACE_KIND_ICONS[place.kind]} size={12} color="surface" />
                </View>
            ))}
        </View>
    );
}
