import { type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../Common/AppText';
import { Chip } from '../../Common/Chip';
import { SearchField } from '../../Common/SearchField';
import { useTextRelativeWidth } from '../../Common/useTextRelativeWidth';
import { FailureCard, SEARCH_FAILURE_TITLE } from './FailureNotice';
import { NearbyFilterChips } from './NearbyFilterChips';
import { useStyles } from './style';
import type { NearbySpots } from './useNearbySpots';

const SEARCH_LABEL = 'Search summits, huts, lakes';
/** In a narrower window, at the default text size, `SEARCH_LABEL` does not fit the field. */
const MIN_FULL_LABEL_WIDTH = 330;

interface MapControlsProps extends PropsWithChildren {
    searchText: string;
    onSearchTextChange: (text: string) => void;
    /** Shown in place of the other controls. */
    searchResults: ReactNode;
    nearby: NearbySpots;
    buttons: ReactNode;
    hint: string | null;
}

/** The search field, the nearby toggle and the buttons that float over the top of the map. */
export function MapControls(props: MapControlsProps): ReactElement {
    const { searchText, onSearchTextChange, searchResults, nearby, buttons, hint, children } =
        props;
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isNarrow = useTextRelativeWidth() < MIN_FULL_LABEL_WIDTH;
    const isNearbyOn = nearby.filter !== 'off';
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
            <View style={[styles.controls, { paddingTop: insets.top + 8 }]}>
                <View style={styles.raised}>
                    <SearchField
                        accessibilityLabel={SEARCH_LABEL}
                        placeholder={isNarrow ? 'Search places' : SEARCH_LABEL}
                        value={searchText}
                        onChangeText={onSearchTextChange}
                    />
                </View>
                {searchResults || (
                    <>
                        <View style={styles.controlRow}>
                            <Chip
                                isOnMap
                                icon="map-marker-radius"
                                label="Nearby spots"
                                isSelected={isNearbyOn}
                                onPress={() => nearby.setFilter(isNearbyOn ? 'off' : 'all')}
                            />
                            <View style={styles.buttonRow}>{buttons}</View>
                        </View>
                        {isNearbyOn && <NearbyFilterChips nearby={nearby} />}
                        {nearby.error && (
                            <FailureCard
                                title={SEARCH_FAILURE_TITLE}
                                error={nearby.error}
                                onRetry={nearby.retry}
                            />
                        )}
                        {children}
                        {hint && (
                            <View style={styles.hint}>
                                <AppText
                                    variant="label"
                                    color="onSlate"
                                    maxFontSizeMultiplier={1.6}
                                    style={styles.centeredText}
                                >
                                    {hint}
                                </AppText>
                            </View>
                        )}
                    </>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}
