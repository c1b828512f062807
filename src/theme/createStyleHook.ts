import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import { useColors } from '../providers/ThemeProvider';
import type { Colors } from './colors';

/** Turns a function of the colours into a hook. The style sheet is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: Colors) => Styles,
): () => Styles {
    const getStyles = memoize((colors: Colors) =>
        StyleSheet.create(buildStyles(colors) as Styles & StyleSheet.NamedStyles<unknown>),
    );
    return function useStyles() {
        return getStyles(useColors());
    };
}
