import type { ReactElement } from 'react';

import type { MapType } from '../../ports/mapView';
import { IconButton } from '../Common/IconButton';
import { useHasMapTypes } from './JournalMap';

interface MapTypeButtonProps {
    mapType: MapType;
    onChange: (mapType: MapType) => void;
}

/** Switches between the standard and the satellite map. It renders nothing for the offline map. */
export function MapTypeButton({ mapType, onChange }: MapTypeButtonProps): ReactElement | null {
    const isSatellite = mapType === 'satellite';
    return useHasMapTypes() ? (
        <IconButton
            icon={isSatellite ? 'map-outline' : 'layers-outline'}
            accessibilityLabel={isSatellite ? 'Show standard map' : 'Show satellite map'}
            onPress={() => onChange(isSatellite ? 'standard' : 'satellite')}
        />
    ) : null;
}
