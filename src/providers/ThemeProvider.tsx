import { ThemeProvider as ElementsThemeProvider } from '@rneui/themed';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '../theme/colors';
import { buildElementsTheme } from '../theme/libraryThemes';

const ColorsContext = createContext(lightColors);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
    const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
    const elementsTheme = useMemo(() => buildElementsTheme(colors), [colors]);
    return (
        <ColorsContext value={colors}>
            <ElementsThemeProvider theme={elementsTheme}>{children}</ElementsThemeProvider>
        </ColorsContext>
    );
}

export function useColors(): Colors {
    return use(ColorsContext);
}
