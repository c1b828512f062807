import { StyleSheet } from 'react-native';

import { createStyleHook } from '../../../theme/createStyleHook';
import { CARD_GAP, SCREEN_MARGIN, TOUCH_SIZE } from '../../../theme/metrics';

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const bar = { position: 'absolute', left: 0, right: 0, paddingHorizontal: SCREEN_MARGIN } as const;

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    screen: { flex: 1, backgroundColor: colors.viewerBackground },
    page: { overflow: 'hidden' },
    overlay: { ...StyleSheet.absoluteFill, ...centered },
    // An image is decoded at the size of its layout, so this one has 2.5 times the page's pixels
    // along each edge. Decoding a whole 50-megapixel original would exceed Android's bitmap limit.
    detailLayer: {
        position: 'absolute',
        top: '-75%',
        left: '-75%',
        width: '250%',
        height: '250%',
        transform: [{ scale: 0.4 }],
    },
    playButton: {
        ...centered,
        width: 72,
        height: 72,
        borderRadius: 36,
        backgroundColor: colors.scrim,
    },
    unavailable: { ...centered, flex: 1, gap: CARD_GAP, padding: 32 },
    centeredText: { textAlign: 'center' },

    topBar: {
        ...bar,
        top: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingBottom: CARD_GAP,
        backgroundColor: colors.scrim,
    },
    titles: { flex: 1 },
    bottomBar: {
        ...bar,
        bottom: 0,
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: 8,
        paddingHorizontal: 4,
        backgroundColor: colors.scrim,
    },
    action: {
        ...centered,
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: 2,
        minHeight: TOUCH_SIZE + 8,
        gap: 2,
    },
    stepButton: { ...centered, width: TOUCH_SIZE, minHeight: TOUCH_SIZE + 8 },
}));
