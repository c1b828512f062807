import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { GpxFileReview } from '../../domain/gpx/review';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';
import { ScrollContent } from '../Common/Screen';
import { useTruncatedList } from '../Common/useTruncatedList';
import { AttachRouteButton } from './AttachRouteButton';
import { ProblemCard } from './ProblemCard';
import { listHikeItems, listProblemItems } from './reviewItems';
import { TrackCard } from './TrackCard';

const INITIAL_TRACK_COUNT = 20;

interface RouteChoiceProps {
    hikeId: string;
    reviews: GpxFileReview[];
    onChooseFile: () => void;
}

/** Offers the tracks of a file as the route of one hike. */
export function RouteChoice({ hikeId, reviews, onChooseFile }: RouteChoiceProps): ReactElement {
    const navigation = useNavigation();
    const problems = listProblemItems(reviews);
    // The track that matches this hike is the expected one, not a duplicate.
    const tracks = listHikeItems(reviews).map((item) =>
        item.hike.journalMatch?.hikeId === hikeId
            ? { ...item, hike: { ...item.hike, journalMatch: null } }
            : item,
    );
    const { visibleItems, toggleButton } = useTruncatedList(tracks, INITIAL_TRACK_COUNT, 'tracks');
    return (
        <ScrollContent>
            {problems.map(({ key, title, message }) => (
                <ProblemCard key={key} title={title} message={message} />
            ))}
            {tracks.length + problems.length === 0 && (
                <MessageCard
                    icon="map-marker-path"
                    title="No track in this file"
                    message="It holds only waypoints, which don’t make a route."
                />
            )}
            {tracks.length > 0 && (
                <AppText color="textSecondary">
                    Your hike keeps its date and figures. The route fills in only what’s missing.
                </AppText>
            )}
            {visibleItems.map((item) => (
                <TrackCard key={item.key} item={item}>
                    <AttachRouteButton
                        label="Use this route"
                        hikeId={hikeId}
                        hike={item.hike}
                        onAttached={navigation.goBack}
                    />
                </TrackCard>
            ))}
            {toggleButton}
            <Button
                label="Choose another file"
                variant={tracks.length > 0 ? 'link' : 'primary'}
                onPress={onChooseFile}
            />
        </ScrollContent>
    );
}
