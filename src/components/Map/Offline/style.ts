import { SUMMIT_SYMBOL_SIZE } from '../../../domain/map/summitLabels';
import { applyOpacity } from '../../../theme/colors';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SCREEN_MARGIN, TOUCH_SIZE } from '../../../theme/metrics';
import { FONTS } from '../../../theme/typography';

/** The canvas reaches this far past each edge of an interactive map, so a pan shows no gap. */
export const OVERSCAN = 120;
export const CONTROL_MARGIN = 12;

export const useStyles = createStyleHook((colors) => ({
    fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    canvas: { position: 'absolute', pointerEvents: 'none' },
    anchor: { position: 'absolute', top: -TOUCH_SIZE / 2, left: -TOUCH_SIZE / 2 },
    target: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    passThrough: { pointerEvents: 'none' },
    summitSymbol: {
        height: SUMMIT_SYMBOL_SIZE,
        borderLeftWidth: SUMMIT_SYMBOL_SIZE / 2,
        borderRightWidth: SUMMIT_SYMBOL_SIZE / 2,
        borderBottomWidth: SUMMIT_SYMBOL_SIZE - 1,
        borderLeftColor: 'transparent',
        borderRightColor: 'transparent',
        borderBottomColor: colors.unsavedSpot,
    },
    scaleBar: { position: 'absolute', left: SCREEN_MARGIN, pointerEvents: 'none' },
    scaleText: {
        alignSelf: 'flex-start',
        marginLeft: 2,
        marginBottom: -2,
        paddingHorizontal: 4,
        borderRadius: 5,
        backgroundColor: applyOpacity(colors.mapLand, 0.8),
        fontFamily: FONTS.regular,
        fontSize: 11,
        color: colors.textSecondary,
    },
    scaleLine: {
        height: 6,
        borderWidth: 1.5,
        borderTopWidth: 0,
        borderColor: colors.textSecondary,
    },
    zoomButtons: {
        position: 'absolute',
        right: SCREEN_MARGIN,
        flexDirection: 'row-reverse',
        gap: 8,
    },
}));
