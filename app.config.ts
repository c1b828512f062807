import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'app.ridgebook.journal';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

const HEALTH_PERMISSIONS = [
    'READ_EXERCISE',
    'READ_EXERCISE_ROUTES',
    'READ_DISTANCE',
    'READ_ELEVATION_GAINED',
    'READ_ACTIVE_CALORIES_BURNED',
    'READ_HEART_RATE',
    'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);

/** Removed from the merged manifest, whichever template or library declares them. */
const BLOCKED_PERMISSIONS = [
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.gms.permission.AD_ID',
];

/** Apple's reason codes for the APIs that React Native and the file libraries call. */
const ACCESSED_API_REASONS = {
    DiskSpace: 'E174.1',
    FileTimestamp: 'C617.1',
    SystemBootTime: '35F9.1',
    UserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
    name: 'Ridgebook',
    slug: 'ridgebook',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    updates: { enabled: false },
    extra: { hasGoogleMapsApiKey: googleMapsApiKey !== undefined },
    ios: {
        bundleIdentifier: APP_IDENTIFIER,
        icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            // A development build loads its bundle from the local network.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
            // The share sheet's "Save Image" action needs this string.
            NSPhotoLibraryAddUsageDescription:
                'Ridgebook saves a photo or video to your library only when you ask it to.',
        },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
                ([category, reason]) => ({
                    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
                    NSPrivacyAccessedAPITypeReasons: [reason],
                }),
            ),
        },
    },
    android: {
        package: APP_IDENTIFIER,
        allowBackup: false,
        permissions: HEALTH_PERMISSIONS,
        blockedPermissions: BLOCKED_PERMISSIONS,
        adaptiveIcon: {
            backgroundImage: './assets/images/adaptive-background.png',
            foregroundImage: './assets/images/adaptive-foreground.png',
            monochromeImage: './assets/images/adaptive-monochrome.png',
        },
    },
    plugins: [
        './plugins/withDataExtractionRules.ts',
        '@react-native-community/datetimepicker',
        'expo-asset',
        'expo-font',
        'expo-image',
        'expo-localization',
        'expo-sqlite',
        'expo-status-bar',
        'react-native-health-connect',
        ['expo-build-properties', { android: { minSdkVersion: 26 } }],
        ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
        ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
        [
            '@kingstinct/react-native-healthkit',
            {
                background: false,
                NSHealthShareUsageDescription:
                    'Ridgebook reads your hikes and walks, with their routes and heart rate, so you can add them to your journal. They stay on this phone.',
                // App Store validation requires this string even for a read-only app.
                NSHealthUpdateUsageDescription: 'Ridgebook never writes anything to Health.',
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission:
                    'Ridgebook copies the photos and videos you choose into your journal. They stay on this phone.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Ridgebook uses your location to centre the map on where you are. It doesn’t record it.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash.png',
                imageWidth: 168,
                backgroundColor: '#E6EEEB',
                dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0D1618' },
            },
        ],
    ],
};

export default config;
