import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP } from '../../theme/metrics';

export const useStyles = createStyleHook(() => ({
    moreFigures: { alignSelf: 'flex-start', marginLeft: -CARD_GAP, marginVertical: -8 },
    reachedSwitch: { alignItems: 'center', gap: 2 },
    pickerHeader: { gap: CARD_GAP },
}));
