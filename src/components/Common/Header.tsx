import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useLayoutStyles } from './layout.style';

interface StackHeaderProps extends PropsWithChildren {
    title: string;
    /** Replaces the default action, which goes back. */
    onBack?: () => void;
    /** Shows a cross labelled "Cancel" instead of the back arrow. */
    isCancellable?: boolean;
}

/** The header of a pushed screen. Its children are the actions on the right. */
export function StackHeader({
    title,
    onBack,
    isCancellable,
    children,
}: StackHeaderProps): ReactElement {
    const styles = useLayoutStyles();
    const navigation = useNavigation();
    return (
        <View style={styles.header}>
            <IconButton
                icon={isCancellable ? 'close' : 'chevron-left'}
                accessibilityLabel={isCancellable ? 'Cancel' : 'Back'}
                onPress={onBack ?? navigation.goBack}
            />
            <AppText
                role="heading"
                variant="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.headerTitle}
            >
                {title}
            </AppText>
            {children}
        </View>
    );
}

/** The large title of a tab. Its children are shown on the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    const styles = useLayoutStyles();
    return (
        <View style={styles.header}>
            <AppText role="heading" variant="screenTitle" style={styles.tabTitle}>
                {title}
            </AppText>
            {children}
        </View>
    );
}
