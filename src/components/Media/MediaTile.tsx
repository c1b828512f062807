import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Media } from '../../domain/media';
import { formatVideoDuration } from '../../domain/mediaFormat';
import type { ThumbnailSize } from '../../domain/mediaThumbnail';
import { useThumbnailUri } from '../../store/media.store';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';
import { Thumbnail } from './Thumbnail';

interface MediaTileProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
    media: Media;
    size?: ThumbnailSize;
    /** Leaves out the icon and the duration, for a tile that is only the background of a label. */
    isBackground?: boolean;
    /** Drawn over the thumbnail. */
    children?: ReactNode;
}

export function TileBadge({
    text,
    style,
}: {
    text: string;
    style: StyleProp<ViewStyle>;
}): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.badge, style]}>
            <AppText variant="caption" color="onSlate" maxFontSizeMultiplier={1.2}>
                {text}
            </AppText>
        </View>
    );
}

export function MediaTile({
    media,
    size = 'small',
    isBackground,
    children,
    ...touchableProps
}: MediaTileProps): ReactElement {
    const styles = useStyles();
    const uri = useThumbnailUri(media, size);
    return (
        <Touchable {...touchableProps}>
            <Thumbnail uri={uri} type={isBackground ? undefined : media.type} />
            {!isBackground && media.durationSec !== null && (
                <TileBadge
                    text={formatVideoDuration(media.durationSec)}
                    style={styles.durationBadge}
                />
            )}
            {children}
        </Touchable>
    );
}
