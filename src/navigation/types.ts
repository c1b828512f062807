import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinate } from '../domain/geo';

export type TabParamList = {
    Hikes: undefined;
    Map: { placeId?: string } | undefined;
    Places: undefined;
    Stats: undefined;
    Settings: undefined;
};

export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    HikeDetail: { hikeId: string };
    HikeEditor: { hikeId?: string; focus?: 'notes' | 'places' };
    RouteMap: { hikeId: string };
    MaxHeartRate: undefined;
    PlaceDetail: { placeId: string };
    /** `coordinate` is a point picked on the map, which the form shows read-only. */
    PlaceEditor: { placeId?: string; coordinate?: Coordinate };
    MediaGrid: { hikeId: string };
    MediaViewer: { hikeId: string; mediaId: string };
    CoverPicker: { hikeId: string };
    MediaBatch: undefined;
    /** Without `hikeIds` it reviews the whole journal. */
    PlaceReview: { hikeIds?: string[] };
    Backup: undefined;
    Restore: undefined;
    GpxExport: { hikeId?: string };
    CsvExport: undefined;
    GpxImport: { hikeId?: string };
    HealthImport: { hikeId?: string };
    Privacy: undefined;
    Erase: undefined;
    About: undefined;
    Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
    RootStackParamList,
    Name
>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
