import type { ReactElement } from 'react';

import { getAltitudeQuantity, getDistanceQuantity, getDurationQuantity } from '../../domain/format';
import type { Hike } from '../../domain/hike';
import { useUnits } from '../../store/settings.store';
import { Stat, StatRow } from '../Common/Stat';

interface HeadlineStatsProps {
    hike: Pick<Hike, 'distanceM' | 'ascentM'> & { durationSec: number | null };
    variant?: 'title' | 'heading' | 'bodyBold';
}

export function HeadlineStats({ hike, variant }: HeadlineStatsProps): ReactElement {
    const units = useUnits();
    return (
        <StatRow>
            <Stat
                variant={variant}
                label="Distance"
                quantity={getDistanceQuantity(hike.distanceM, units)}
            />
            <Stat
                variant={variant}
                label="Elevation gain"
                quantity={getAltitudeQuantity(hike.ascentM, units)}
            />
            <Stat
                variant={variant}
                label="Duration"
                quantity={getDurationQuantity(hike.durationSec)}
            />
        </StatRow>
    );
}
