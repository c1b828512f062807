import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN } from '../../theme/metrics';
import { useLayoutStyles } from './layout.style';

interface ScreenProps extends PropsWithChildren {
    header: ReactNode;
    /** Buttons that stay at the bottom, above the keyboard. */
    footer?: ReactNode;
}

/** The frame of a screen: it clears the status bar, the home bar and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
    const styles = useLayoutStyles();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { paddingTop: insets.top }]}
        >
            {header}
            <View style={styles.fill}>{children}</View>
            {footer ? (
                <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, CARD_GAP) }]}>
                    {footer}
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
}

/** The scrolling content of a `Screen`, with the screen margin and the gap between cards. */
export function ScrollContent({
    children,
    ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
    const styles = useLayoutStyles();
    const insets = useSafeAreaInsets();
    return (
        <ScrollView
            ref={ref}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) },
            ]}
        >
            {children}
        </ScrollView>
    );
}
