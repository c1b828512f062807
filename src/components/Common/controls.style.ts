import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_RADIUS, SCREEN_MARGIN, TOUCH_SIZE } from '../../theme/metrics';

export const useControlStyles = createStyleHook((colors) => ({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
    actionFill: { backgroundColor: colors.action },
    backgroundFill: { backgroundColor: colors.background },
    slateFill: { backgroundColor: colors.slate },
    button: { minHeight: 48, paddingHorizontal: 12, paddingVertical: 8, gap: 6 },
    buttonLabel: { flexShrink: 1, textAlign: 'center', fontSize: 15 },
    iconButton: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: CARD_RADIUS,
        alignItems: 'center',
        justifyContent: 'center',
    },
    chipTarget: { minHeight: TOUCH_SIZE, paddingVertical: 4, justifyContent: 'center' },
    chip: {
        minHeight: 34,
        minWidth: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 13,
        borderRadius: 999,
        backgroundColor: colors.surface,
    },
    chipOnMap: { boxShadow: colors.mapControlShadow },
    chipGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    chipScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
    chipScrollerContent: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
    segments: {
        flexDirection: 'row',
        padding: 4,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.surface,
    },
    segment: {
        flex: 1,
        minHeight: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 9,
    },
}));
