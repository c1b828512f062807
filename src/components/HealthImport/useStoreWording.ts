import { useAdapters } from '../../providers/AdaptersContext';

interface StoreWording {
    storeName: string;
    /** Where to grant access. */
    accessHelp: string;
    /** The store cannot report a permission whose absence hides workouts. */
    missingWorkoutsHelp: string;
    missingDataHelp: string;
    routeHelp: string;
}

const IOS_ACCESS_HELP =
    'In Settings, go to Privacy & Security › Health › Ridgebook and turn on all categories.';
const ANDROID_HISTORY_HELP =
    'Workouts older than 30 days need “Access past data”, under Ridgebook’s additional access in Health Connect.';

const WORDING_BY_PLATFORM: Record<'ios' | 'android', StoreWording> = {
    ios: {
        storeName: 'Apple Health',
        accessHelp: IOS_ACCESS_HELP,
        missingWorkoutsHelp: `If you have recorded hikes, Ridgebook may not be allowed to read them. ${IOS_ACCESS_HELP}`,
        missingDataHelp:
            'Routes and heart rate come along only if Apple Health lets Ridgebook read them.',
        routeHelp: 'For the map and elevation profile',
    },
    android: {
        storeName: 'Health Connect',
        accessHelp: 'In Health Connect, go to App permissions › Ridgebook and allow Exercise.',
        missingWorkoutsHelp: `Check that the app you record with shares to Health Connect. ${ANDROID_HISTORY_HELP}`,
        missingDataHelp: ANDROID_HISTORY_HELP,
        routeHelp: 'You’re asked about these when you import',
    },
};

export function useStoreWording(): StoreWording {
    return WORDING_BY_PLATFORM[useAdapters().platform];
}
