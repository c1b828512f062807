import type { ReactElement } from 'react';

import { useAdapters } from '../../providers/AdaptersContext';
import { RowGroup } from '../Common/Card';
import { ListRow } from '../Common/ListRow';
import { useToast } from '../Common/Toast';

/** Lists what the permissions in app.config.ts are for. */
export function Permissions(): ReactElement {
    const { platform, openSystemSettings } = useAdapters();
    const toast = useToast();
    const isIos = platform === 'ios';

    function openSettings(): void {
        openSystemSettings().catch(() =>
            toast.showError({ message: 'Your phone’s settings couldn’t be opened.' }),
        );
    }

    return (
        <RowGroup>
            <ListRow
                icon="heart-pulse"
                title={isIos ? 'Apple Health' : 'Health Connect'}
                subtitle="Reads your hikes and walks, past ones too, with their route, distance, climb, heart rate and energy. Only those you import are stored. Nothing is written back."
            />
            <ListRow
                icon="crosshairs-gps"
                title="Location"
                subtitle="Centres the map on you while the app is open. It’s never used in the background."
            />
            <ListRow
                icon="image-multiple-outline"
                title="Photos"
                subtitle={`Copies only the photos and videos you pick.${isIos ? ' Adds one to your library only if you choose Save while sharing.' : ''}`}
            />
            {!isIos && (
                <ListRow
                    icon="vibrate"
                    title="Vibration and network"
                    subtitle="For touch feedback and the online base map. Android allows these without asking."
                />
            )}
            <ListRow icon="cog-outline" title="Open system settings" onPress={openSettings} />
        </RowGroup>
    );
}
