import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createNativePrivacyAdapters } from './privacy';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createAdapters(platform, nativeModule) {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
    return createNativePrivacyAdapters();
}

function createAndroidModule() {
    const listeners = new Set<() => void>();
    let hasPendingRequest = false;
    return {
        receiveIntent() {
            hasPendingRequest = true;
            listeners.forEach((listener) => listener());
        },
        consumePolicyRequest() {
            const hadPendingRequest = hasPendingRequest;
            hasPendingRequest = false;
            return hadPendingRequest;
        },
        addListener(_eventName, listener) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
    };
}

test('iOS reports a failure to exclude the data from backup', async () => {
    const { systemBackup } = createAdapters('ios', {
        excludeAppDataFromBackup: () => Promise.reject(new Error('read-only volume')),
    });

    await expect(systemBackup.excludeAppData()).rejects.toThrow('read-only volume');
});

describe('a policy request on Android', () => {
    let nativeModule, policyRequests, listener;
    beforeEach(() => {
        nativeModule = createAndroidModule();
        policyRequests = createAdapters('android', nativeModule).policyRequests;
        listener = jest.fn();
    });

    test('is reported once when it launched the app', () => {
        nativeModule.receiveIntent();

        policyRequests.subscribe(listener);
        policyRequests.subscribe(listener);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('is reported when it arrives while the app runs', () => {
        policyRequests.subscribe(listener);

        nativeModule.receiveIntent();

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('is not reported after unsubscribing', () => {
        policyRequests.subscribe(listener)();

        nativeModule.receiveIntent();

        expect(listener).not.toHaveBeenCalled();
    });
});
