import type { ReactElement } from 'react';

import type { Confirmation } from '../../ports/dialogs';
import { useAdapters } from '../../providers/AdaptersContext';
import { useSettings, useUpdateSettingsMutation } from '../../store/settings.store';
import { ListRow } from '../Common/ListRow';
import { Switch } from '../Common/Switch';
import { useToast } from '../Common/Toast';
import { useIsOnlineMapOn } from './useIsOnlineMapOn';

const TITLE = 'Online base map';

const GOOGLE_CONSENT: Confirmation = {
    title: 'Use Google’s map?',
    message:
        'Google will receive the areas you view and how you move the map, your IP address, ' +
        'details of this phone, an identifier and crash reports from the map. ' +
        'Your hikes, photos and notes stay on this phone.',
    confirmLabel: 'Turn on',
    cancelLabel: 'Keep it off',
};

/** The "Online base map" switch. A build without an online map says so instead. */
export function OnlineMapRow(): ReactElement {
    const { OnlineMap, platform, dialogs } = useAdapters();
    const { onlineMapEnabled } = useSettings();
    const isOn = useIsOnlineMapOn();
    const [updateSettings] = useUpdateSettingsMutation();
    const toast = useToast();

    async function changeSetting(shouldBeOn: boolean): Promise<void> {
        // On Android the setting is null until the hiker has accepted the explanation.
        const needsConsent = platform === 'android' && onlineMapEnabled === null;
        if (needsConsent && !(await dialogs.requestConfirmation(GOOGLE_CONSENT))) {
            return;
        }
        const { error } = await updateSettings({ onlineMapEnabled: shouldBeOn });
        if (error) {
            toast.showError(error);
        }
    }

    if (!OnlineMap) {
        return (
            <ListRow icon="map-outline" title="Offline map" subtitle="Maps never use the network" />
        );
    }
    const provider = platform === 'ios' ? 'Apple' : 'Google';
    return (
        <ListRow
            icon="map-outline"
            title={TITLE}
            subtitle={
                isOn ? `Loads the area you view from ${provider}` : 'Off: maps use no network'
            }
            trailing={<Switch accessibilityLabel={TITLE} isOn={isOn} onChange={changeSetting} />}
        />
    );
}
