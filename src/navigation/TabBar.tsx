import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/Common/AppText';
import { Icon, type IconName } from '../components/Common/Icon';
import { Touchable } from '../components/Common/Touchable';
import { useStyles } from './style';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
    Hikes: 'hiking',
    Map: 'map-outline',
    Places: 'image-filter-hdr',
    Stats: 'chart-bar',
    Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();
    return (
        <View role="tablist" style={[styles.tabBar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
            {state.routes.map((route, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? 'mint' : 'onSlateSecondary';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        style={styles.tab}
                        onPress={() => {
                            // Lists listen for this event to scroll back to their top.
                            navigation.emit({
                                type: 'tabPress',
                                target: route.key,
                                canPreventDefault: true,
                            });
                            navigation.navigate(route.name);
                        }}
                    >
                        <Icon
                            name={TAB_ICONS[route.name as keyof TabParamList]}
                            size={26}
                            color={color}
                        />
                        <AppText
                            variant="caption"
                            color={color}
                            maxFontSizeMultiplier={1.2}
                            style={styles.tabLabel}
                        >
                            {route.name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
