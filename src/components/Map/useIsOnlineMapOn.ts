import { useAdapters } from '../../providers/AdaptersContext';
import { useSettings } from '../../store/settings.store';

/** Until the hiker chooses, the online map is on for iOS and off for Android. */
export function useIsOnlineMapOn(): boolean {
    const { OnlineMap, platform } = useAdapters();
    const { onlineMapEnabled } = useSettings();
    return OnlineMap !== null && (onlineMapEnabled ?? platform === 'ios');
}
