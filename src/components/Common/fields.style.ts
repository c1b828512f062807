import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, CARD_RADIUS } from '../../theme/metrics';

export const useFieldStyles = createStyleHook((colors) => ({
    field: { gap: 6 },
    focused: { borderColor: colors.tint },
    invalid: { borderColor: colors.danger },
    outlined: { borderColor: colors.divider },
    readOnly: { color: colors.textSecondary },
    multiline: {
        minHeight: 132,
        paddingTop: CARD_GAP,
        paddingBottom: CARD_GAP,
        textAlignVertical: 'top',
    },
    suffix: { paddingRight: 14 },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
    column: { flexGrow: 1, flexShrink: 1 },
    pickerButton: {
        flexGrow: 1,
        minWidth: '48%',
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 14,
        borderWidth: 1.5,
        borderColor: colors.surface,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.surface,
    },
}));
