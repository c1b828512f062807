import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useLayoutStyles } from './layout.style';
import { Touchable } from './Touchable';

/** The small heading above a group of rows. `isInList` spaces it for a virtualised list. */
export function GroupHeading({
    title,
    isInList,
}: {
    title: string;
    isInList?: boolean;
}): ReactElement {
    const styles = useLayoutStyles();
    return (
        <AppText
            role="heading"
            variant="labelBold"
            color="textSecondary"
            style={isInList ? styles.listHeading : styles.groupHeading}
        >
            {title}
        </AppText>
    );
}

interface SectionHeadingProps {
    title: string;
    action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

/** The heading of a section of a detail screen, with an optional action on the right. */
export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
    const styles = useLayoutStyles();
    return (
        <View style={styles.sectionHeading}>
            <AppText role="heading" variant="heading" style={styles.fill}>
                {title}
            </AppText>
            {action && (
                <Touchable
                    accessibilityLabel={action.accessibilityLabel}
                    onPress={() => action.onPress()}
                    style={styles.sectionAction}
                >
                    <AppText variant="bodyBold" color="link" maxFontSizeMultiplier={1.5}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
