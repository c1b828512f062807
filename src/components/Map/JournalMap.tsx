import type { ReactElement } from 'react';

import type { MapViewProps } from '../../ports/mapView';
import { useAdapters } from '../../providers/AdaptersContext';
import { OfflineMap } from './Offline/OfflineMap';
import { useIsOnlineMapOn } from './useIsOnlineMapOn';

/** The only place that mounts the platform's map, which loads tiles from the network. */
export function JournalMap(props: MapViewProps): ReactElement {
    const { OnlineMap } = useAdapters();
    return useIsOnlineMapOn() && OnlineMap ? <OnlineMap {...props} /> : <OfflineMap {...props} />;
}

/** Returns whether `mapType` has an effect, which it has only on the platform's map. */
export function useHasMapTypes(): boolean {
    const { OnlineMap } = useAdapters();
    return useIsOnlineMapOn() && OnlineMap !== OfflineMap;
}
