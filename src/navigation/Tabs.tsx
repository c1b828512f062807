import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HikeListScreen } from '../components/HikeList/HikeListScreen';
import { MapScreen } from '../components/Map/Tab/MapScreen';
import { PlaceListScreen } from '../components/Places/PlaceListScreen';
import { usePolicyRequests } from '../components/Privacy/usePolicyRequests';
import { SettingsScreen } from '../components/Settings/SettingsScreen';
import { StatsScreen } from '../components/Stats/StatsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
    usePolicyRequests();
    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name="Hikes" component={HikeListScreen} />
            <Tab.Screen name="Map" component={MapScreen} />
            <Tab.Screen name="Places" component={PlaceListScreen} />
            <Tab.Screen name="Stats" component={StatsScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}
