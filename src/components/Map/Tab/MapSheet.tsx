import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../Common/AppText';
import { IconButton } from '../../Common/IconButton';
import { useShowsLeadingIcons } from '../../Common/useTextRelativeWidth';
import { useStyles } from './style';

const HANDLE_HEIGHT = 24;
const MAX_HEIGHT_FRACTION = 0.5;

interface MapSheetProps extends PropsWithChildren {
    /** A new value reports the height again, even when it is unchanged. */
    contentKey: string;
    onClose: () => void;
    onHeightChange: (height: number) => void;
}

/** A sheet without a backdrop, so that the map stays usable above it. */
export function MapSheet({
    contentKey,
    onClose,
    onHeightChange,
    children,
}: MapSheetProps): ReactElement {
    const styles = useStyles();
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
    return (
        <BottomSheet
            accessible={false}
            enablePanDownToClose
            onClose={onClose}
            maxDynamicContentSize={maxHeight}
            backgroundStyle={styles.sheetBackground}
            handleIndicatorStyle={styles.sheetHandle}
        >
            <BottomSheetScrollView>
                <View
                    key={contentKey}
                    style={styles.sheetContent}
                    onLayout={({ nativeEvent }) =>
                        onHeightChange(
                            Math.min(maxHeight, nativeEvent.layout.height + HANDLE_HEIGHT),
                        )
                    }
                >
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheet>
    );
}

interface SheetHeaderProps {
    title: string;
    subtitle: string;
    leading?: ReactNode;
    onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
    const styles = useStyles();
    const showsLeadingIcons = useShowsLeadingIcons();
    return (
        <View style={styles.sheetHeader}>
            {showsLeadingIcons && leading}
            <View aria-live="polite" style={styles.sheetTitle}>
                <AppText role="heading" variant="heading" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.6}>
                    {subtitle}
                </AppText>
            </View>
            <IconButton
                variant="plain"
                icon="close"
                accessibilityLabel="Close"
                onPress={onClose}
                style={styles.sheetClose}
            />
        </View>
    );
}
