import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useListPlacesQuery } from '../../store/place.store';
import { Button } from '../Common/Button';
import { TabHeader } from '../Common/Header';
import { IconButton } from '../Common/IconButton';
import { MessageCard } from '../Common/MessageCard';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../Common/Screen';
import { FindPlacesRow } from '../Suggestions/FindPlacesRow';
import { PlaceList } from './PlaceList';

export function PlaceListScreen(): ReactElement {
    const navigation = useNavigation();
    const query = useListPlacesQuery();
    const places = query.data;
    const openEditor = (): void => navigation.navigate('PlaceEditor', {});
    return (
        <Screen
            header={
                <TabHeader title="Places">
                    <IconButton icon="plus" accessibilityLabel="New place" onPress={openEditor} />
                </TabHeader>
            }
        >
            {places?.length ? (
                <PlaceList places={places} />
            ) : (
                <ScrollContent>
                    {places ? (
                        <MessageCard
                            title="No places yet"
                            message="Add summits, huts and lakes from the map"
                        >
                            <Button
                                label="Open the map"
                                icon="map-outline"
                                onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
                            />
                            <Button
                                label="Enter a place by hand"
                                variant="tonal"
                                icon="plus"
                                onPress={openEditor}
                            />
                        </MessageCard>
                    ) : (
                        <QueryPlaceholder
                            query={query}
                            errorTitle="Your places couldn’t be loaded"
                            skeletonHeights={[48, 36, 250, 130]}
                        />
                    )}
                    {places && <FindPlacesRow />}
                </ScrollContent>
            )}
        </Screen>
    );
}
