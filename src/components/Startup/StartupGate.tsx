import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useAdapters } from '../../providers/AdaptersContext';
import { useGetSettingsQuery } from '../../store/settings.store';
import { useStartJournalQuery } from '../../store/startup.store';
import { FONT_ASSETS } from '../../theme/typography';
import { ICON_FONT_ASSET } from '../Common/Icon';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Keeps the splash screen up until the fonts, the journal and the settings have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
    const { hideSplashScreen } = useAdapters();
    const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSET });
    const startup = useStartJournalQuery();
    const settings = useGetSettingsQuery(undefined, { skip: !startup.isSuccess });
    const failedQuery = [startup, settings].find((query) => query.error);
    const isSettled = Boolean((areFontsLoaded || fontError) && (settings.data || failedQuery));

    useEffect(() => {
        if (isSettled) {
            hideSplashScreen();
        }
    }, [hideSplashScreen, isSettled]);

    if (!isSettled) {
        return null;
    }
    if (!settings.data && failedQuery?.error) {
        return <StartupErrorScreen error={failedQuery.error} onRetry={failedQuery.refetch} />;
    }
    return children;
}
