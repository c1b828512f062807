import type { ReactElement } from 'react';

import type { Spot } from '../../../domain/place';
import { useUnits } from '../../../store/settings.store';
import { ListRow } from '../../Common/ListRow';
import { PlaceBadge } from '../../Common/PlaceBadge';
import { describeSpot, type DistanceOrigin } from './describeSpot';

interface SpotRowProps {
    spot: Spot;
    origin: DistanceOrigin;
    onPress: () => void;
}

export function SpotRow({ spot, origin, onPress }: SpotRowProps): ReactElement {
    return (
        <ListRow
            leading={<PlaceBadge kind={spot.kind} size={36} />}
            title={spot.name}
            subtitle={describeSpot(spot, origin, useUnits())}
            trailing={null}
            onPress={onPress}
        />
    );
}
