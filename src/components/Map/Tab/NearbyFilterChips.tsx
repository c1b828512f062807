import type { ReactElement } from 'react';

import { PLACE_KIND_LABELS, PLACE_KINDS } from '../../../domain/place';
import { Chip, ChipScroller } from '../../Common/Chip';
import type { NearbySpots } from './useNearbySpots';

export function NearbyFilterChips({ nearby }: { nearby: NearbySpots }): ReactElement {
    return (
        <ChipScroller>
            {(['all', ...PLACE_KINDS] as const).map((filter) => (
                <Chip
                    key={filter}
                    isOnMap
                    label={filter === 'all' ? 'All' : PLACE_KIND_LABELS[filter].plural}
                    isSelected={nearby.filter === filter}
                    onPress={() => nearby.setFilter(filter)}
                />
            ))}
        </ChipScroller>
    );
}
