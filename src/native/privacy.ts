import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { DocumentInbox, PolicyRequests, SystemBackup } from '../ports/privacy';

/** The source is in modules/ridgebook-privacy. Each platform implements its own functions. */
const MODULE_NAME = 'RidgebookPrivacy';

interface IosModule {
    excludeAppDataFromBackup(): Promise<void>;
    deleteDocumentInbox(): Promise<void>;
}

interface AndroidModule {
    consumePolicyRequest(): boolean;
    addListener(eventName: 'onPolicyRequest', listener: () => void): { remove(): void };
}

interface PrivacyAdapters {
    systemBackup: SystemBackup;
    documentInbox: DocumentInbox;
    policyRequests: PolicyRequests;
}

function createIosAdapters(nativeModule: IosModule): PrivacyAdapters {
    return {
        systemBackup: { excludeAppData: () => nativeModule.excludeAppDataFromBackup() },
        documentInbox: { deleteCopies: () => nativeModule.deleteDocumentInbox() },
        // HealthKit links to the policy in the App Store listing.
        policyRequests: { subscribe: () => () => undefined },
    };
}

function createAndroidAdapters(nativeModule: AndroidModule): PrivacyAdapters {
    return {
        // The manifest's data extraction rules exclude the whole app.
        systemBackup: { excludeAppData: async () => undefined },
        // The picker returns `content:` URIs and makes no copy.
        documentInbox: { deleteCopies: async () => undefined },
        policyRequests: {
            subscribe(listener) {
                const reportPendingRequest = (): void => {
                    if (nativeModule.consumePolicyRequest()) {
                        listener();
                    }
                };
                const subscription = nativeModule.addListener(
                    'onPolicyRequest',
                    reportPendingRequest,
                );
                reportPendingRequest();
                return () => subscription.remove();
            },
        },
    };
}

export function createNativePrivacyAdapters(): PrivacyAdapters {
    return Platform.OS === 'ios'
        ? createIosAdapters(requireNativeModule<IosModule>(MODULE_NAME))
        : createAndroidAdapters(requireNativeModule<AndroidModule>(MODULE_NAME));
}
