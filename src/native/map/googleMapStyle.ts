import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '../../theme/colors';

function buildColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
    return { featureType, elementType, stylers: [{ color }] };
}

/** Gives Google's map the offline map's warm palette. Apple's map cannot be styled. */
export function buildGoogleMapStyle(colors: Colors): MapStyleElement[] {
    return [
        buildColorRule('all', 'geometry', colors.mapLand),
        buildColorRule('all', 'labels.text.fill', colors.textSecondary),
        buildColorRule('all', 'labels.text.stroke', colors.mapLand),
        buildColorRule('administrative', 'geometry.stroke', colors.mapBorder),
        buildColorRule('poi.park', 'geometry', colors.mapPark),
        buildColorRule('road', 'geometry.fill', colors.mapRoad),
        buildColorRule('road', 'geometry.stroke', colors.mapBorder),
        buildColorRule('transit.line', 'geometry', colors.mapBorder),
        buildColorRule('water', 'geometry', colors.mapSea),
        // The journal's own markers are the only icons.
        { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
        { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    ];
}
