import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatShortDate, formatTime } from '../../../domain/formatDate';
import type { Media } from '../../../domain/media';
import { useCoverId } from '../../../store/media.store';
import { AppText } from '../../Common/AppText';
import { Icon, type IconName } from '../../Common/Icon';
import { IconButton } from '../../Common/IconButton';
import { Touchable } from '../../Common/Touchable';
import { useMediaActions } from '../useMediaActions';
import { useStyles } from './style';

/** The most that either bar covers of the safe area, in points. */
export const BAR_HEIGHT = 80;

interface ViewerBarsProps {
    media: Media;
    index: number;
    mediaCount: number;
    onIndexChange: (index: number) => void;
}

interface BarActionProps {
    icon: IconName;
    label: string;
    isActive?: boolean;
    onPress: () => void;
}

function BarAction({ icon, label, isActive, onPress }: BarActionProps): ReactElement {
    const styles = useStyles();
    const color = isActive ? 'mint' : 'onSlate';
    return (
        <Touchable
            accessibilityLabel={label}
            aria-selected={isActive}
            onPress={onPress}
            style={styles.action}
        >
            <Icon name={icon} size={24} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
            </AppText>
        </Touchable>
    );
}

export function ViewerBars({
    media,
    index,
    mediaCount,
    onIndexChange,
}: ViewerBarsProps): ReactElement {
    const { hikeId, takenAt } = media;
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const isCover = useCoverId(hikeId) === media.id;
    const { setCover, shareMedia, deleteMedia } = useMediaActions(hikeId);
    return (
        <>
            <View style={[styles.topBar, { paddingTop: insets.top + 8 }]}>
                <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
                <View style={styles.titles}>
                    <AppText
                        role="heading"
                        variant="bodyBold"
                        color="onSlate"
                        maxFontSizeMultiplier={1.3}
                        style={styles.centeredText}
                    >
                        {index + 1} of {mediaCount}
                    </AppText>
                    {takenAt && (
                        <AppText
                            variant="caption"
                            color="onSlate"
                            maxFontSizeMultiplier={1.3}
                            style={styles.centeredText}
                        >
                            {formatShortDate(takenAt)} · {formatTime(takenAt)}
                        </AppText>
                    )}
                </View>
                <IconButton
                    icon="view-grid-outline"
                    accessibilityLabel="Show gallery"
                    onPress={() => navigation.dispatch(StackActions.popTo('MediaGrid', { hikeId }))}
                />
            </View>
            <View style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
                <Touchable
                    accessibilityLabel="Previous"
                    disabled={index === 0}
                    onPress={() => onIndexChange(index - 1)}
                    style={styles.stepButton}
                >
                    <Icon name="chevron-left" size={28} color="onSlate" />
                </Touchable>
                <BarAction
                    icon="share-variant-outline"
                    label="Share"
                    onPress={() => shareMedia(media)}
                />
                <BarAction
                    icon={isCover ? 'star' : 'star-outline'}
                    label={isCover ? 'Cover' : 'Set as cover'}
                    isActive={isCover}
                    onPress={() => setCover(media)}
                />
                <BarAction
                    icon="trash-can-outline"
                    label="Delete"
                    onPress={() => deleteMedia([media])}
                />
                <Touchable
                    accessibilityLabel="Next"
                    disabled={index === mediaCount - 1}
                    onPress={() => onIndexChange(index + 1)}
                    style={styles.stepButton}
                >
                    <Icon name="chevron-right" size={28} color="onSlate" />
                </Touchable>
            </View>
        </>
    );
}
