import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this text-relative width, a name beside an icon would break inside a word. */
const MIN_WIDTH_WITH_ICONS = 190;

/** Returns the window width divided by the font scale, so 320 pt at 200 % gives 160. */
export function useTextRelativeWidth(): number {
    return useSafeAreaFrame().width / useWindowDimensions().fontScale;
}

/** False when large text needs the width that a decorative icon would take. */
export function useShowsLeadingIcons(): boolean {
    return useTextRelativeWidth() >= MIN_WIDTH_WITH_ICONS;
}
