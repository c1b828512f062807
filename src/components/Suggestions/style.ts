import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, TOUCH_SIZE } from '../../theme/metrics';

export const useStyles = createStyleHook(() => ({
    row: { paddingLeft: 16, paddingRight: 2, paddingVertical: 10 },
    summary: { flexDirection: 'row', alignItems: 'center' },
    badge: { marginRight: CARD_GAP },
    text: { flex: 1, marginRight: 4 },
    // The margin is the width of the badge and its gap, so the buttons line up with the text.
    badgeIndent: { marginLeft: 40 + CARD_GAP },
    buttonLine: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
    buttons: { flex: 1 },
    answerMark: { width: TOUCH_SIZE, alignItems: 'center' },
    hikeHeading: { paddingTop: 16, paddingBottom: 8 },
}));
