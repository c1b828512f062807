import { LABEL_HEIGHT } from '../../../domain/map/markerLayout';
import { applyOpacity, lightColors } from '../../../theme/colors';
import { createStyleHook } from '../../../theme/createStyleHook';
import { FONTS } from '../../../theme/typography';

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = createStyleHook((colors) => ({
    symbol: { ...centered, pointerEvents: 'none' },
    reversed: { flexDirection: 'column-reverse' },
    disc: { ...centered, borderRadius: 999, borderWidth: 2, borderColor: colors.onSlate },
    start: { backgroundColor: lightColors.tint },
    end: { backgroundColor: lightColors.danger },
    slate: { backgroundColor: colors.slate },
    userLocation: { backgroundColor: lightColors.placeKinds.lake, borderWidth: 3 },
    distance: { backgroundColor: colors.onSlate, borderColor: colors.slate, borderWidth: 1.5 },
    distanceText: { fontFamily: FONTS.bold, fontSize: 10, color: colors.slate },
    longDistanceText: { fontSize: 8 },
    clusterText: { fontFamily: FONTS.bold, fontSize: 13, color: colors.onSlate },
    photo: { borderRadius: 9, backgroundColor: colors.slate },
    photoImage: { width: '100%', height: '100%', borderRadius: 7 },
    photoCount: {
        ...centered,
        position: 'absolute',
        top: -6,
        right: -6,
        minWidth: 18,
        height: 18,
        paddingHorizontal: 4,
        borderRadius: 9,
        backgroundColor: colors.slate,
    },
    photoCountText: { fontFamily: FONTS.bold, fontSize: 10, color: colors.onSlate },
    halo: { ...centered, borderRadius: 999, backgroundColor: applyOpacity(colors.danger, 0.24) },
    cursorHalo: { width: 30, height: 30 },
    cursor: {
        width: 16,
        height: 16,
        borderRadius: 8,
        borderWidth: 4,
        borderColor: lightColors.danger,
        backgroundColor: colors.onSlate,
    },
    droppedPin: { backgroundColor: lightColors.danger, width: 24, height: 24 },
    labelRow: { height: LABEL_HEIGHT, alignItems: 'center' },
    label: {
        maxWidth: '100%',
        paddingHorizontal: 4,
        borderRadius: 5,
        overflow: 'hidden',
        backgroundColor: applyOpacity(colors.mapLand, 0.8),
        fontFamily: FONTS.regular,
        fontSize: 11,
        lineHeight: LABEL_HEIGHT,
        color: colors.textSecondary,
    },
    strongLabel: { fontFamily: FONTS.medium, color: colors.text },
}));
