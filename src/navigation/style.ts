import { createStyleHook } from '../theme/createStyleHook';
import { CARD_RADIUS } from '../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    tabBar: {
        flexDirection: 'row',
        // The screen continues behind the rounded corners.
        marginTop: -CARD_RADIUS,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
        backgroundColor: colors.slate,
    },
    tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 9, paddingBottom: 2 },
    tabLabel: { fontSize: 12, lineHeight: 16 },
}));
