import { useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAdapters } from '../../providers/AdaptersContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useStateStyles } from './states.style';

const TAB_BAR_CLEARANCE = 72;

function ToastBody({ icon, message }: { icon: IconName; message?: string }): ReactElement {
    const styles = useStateStyles();
    return (
        <View style={styles.toast}>
            <Icon name={icon} color="mint" />
            <AppText
                variant="label"
                color="onSlate"
                maxFontSizeMultiplier={1.5}
                style={styles.toastText}
            >
                {message}
            </AppText>
        </View>
    );
}

const TOAST_CONFIG: ToastConfig = {
    success: ({ text1, isVisible }) =>
        isVisible && <ToastBody icon="check-circle" message={text1} />,
    error: ({ text1, isVisible }) => isVisible && <ToastBody icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <Toast
            config={TOAST_CONFIG}
            position="bottom"
            bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
        />
    );
}

interface Toasts {
    showSuccess(message: string): void;
    showError(error: { message?: string }): void;
    /** Shows the error of a mutation, or else `successMessage`. Returns whether it succeeded. */
    showResult(result: { error?: { message?: string } }, successMessage: string): boolean;
}

export function useToast(): Toasts {
    const { haptics } = useAdapters();
    return useMemo(() => {
        const toasts: Toasts = {
            showSuccess(message) {
                haptics.playSuccess();
                AccessibilityInfo.announceForAccessibility(message);
                Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
            },
            showError({ message = '' }) {
                haptics.playError();
                AccessibilityInfo.announceForAccessibility(message);
                Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });
            },
            showResult({ error }, successMessage) {
                if (error) {
                    toasts.showError(error);
                } else {
                    toasts.showSuccess(successMessage);
                }
                return !error;
            },
        };
        return toasts;
    }, [haptics]);
}
