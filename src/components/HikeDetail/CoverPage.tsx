import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
    Extrapolation,
    interpolate,
    useAnimatedReaction,
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { AppText } from '../Common/AppText';
import { IconButton } from '../Common/IconButton';
import { useLayoutStyles } from '../Common/layout.style';
import { StatusBarScrim } from './StatusBarScrim';
import { COVER_HEIGHT, useStyles } from './style';

/** The scroll offsets between which the header's background and title fade in. */
const HEADER_FADE_RANGE = [130, 190];

interface CoverPageProps extends PropsWithChildren {
    title: string;
    cover: ReactNode;
    /** A photo can be of any colour, so it gets a scrim and a light status bar. */
    isPhotoCover: boolean;
    actions: ReactNode;
}

/** A page that scrolls over a cover, under a header that turns solid once the cover has gone. */
export function CoverPage({
    title,
    cover,
    isPhotoCover,
    actions,
    children,
}: CoverPageProps): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const parallaxFactor = useReducedMotion() ? 0 : 0.4;
    const scrollY = useSharedValue(0);
    const [isHeaderSolid, setIsHeaderSolid] = useState(false);

    const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
    useAnimatedReaction(
        () => scrollY.get() >= HEADER_FADE_RANGE[0],
        (isSolid, wasSolid) => {
            if (isSolid !== Boolean(wasSolid)) {
                scheduleOnRN(setIsHeaderSolid, isSolid);
            }
        },
    );
    const parallaxStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: Math.max(0, scrollY.get()) * parallaxFactor }],
    }));
    // Pulling down stretches the cover, so that it stays attached to the top of the screen.
    const stretchStyle = useAnimatedStyle(() => {
        const pull = Math.max(0, -scrollY.get());
        return { transform: [{ translateY: -pull / 2 }, { scale: 1 + pull / COVER_HEIGHT }] };
    });
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(scrollY.get(), HEADER_FADE_RANGE, [0, 1], Extrapolation.CLAMP),
    }));

    return (
        <View style={layoutStyles.screen}>
            {isPhotoCover && isFocused && !isHeaderSolid && <StatusBar style="light" />}
            <View style={[styles.header, { paddingTop: insets.top }]}>
                {isPhotoCover && <StatusBarScrim height={insets.top + 24} />}
                <Animated.View
                    style={[
                        styles.headerBackground,
                        isHeaderSolid && styles.blocksTouches,
                        fadeStyle,
                    ]}
                />
                <View style={[layoutStyles.header, styles.passesTouches]}>
                    <IconButton
                        icon="chevron-left"
                        accessibilityLabel="Back"
                        onPress={navigation.goBack}
                    />
                    <Animated.View
                        aria-hidden
                        style={[layoutStyles.headerTitle, styles.passesTouches, fadeStyle]}
                    >
                        {isHeaderSolid && (
                            <AppText
                                variant="heading"
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.3}
                            >
                                {title}
                            </AppText>
                        )}
                    </Animated.View>
                    {actions}
                </View>
            </View>
            <Animated.ScrollView
                onScroll={handleScroll}
                scrollEventThrottle={16}
                contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
            >
                <Animated.View style={[styles.cover, stretchStyle]}>
                    <Animated.View style={[layoutStyles.fill, parallaxStyle]}>
                        {cover}
                    </Animated.View>
                </Animated.View>
                <View style={[layoutStyles.content, styles.content]}>{children}</View>
            </Animated.ScrollView>
        </View>
    );
}
