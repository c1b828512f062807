import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { ErrorCard, MessageCard } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Screen, ScrollContent } from '../Common/Screen';
import { Skeleton } from '../Common/Skeleton';
import { ImportReview } from './ImportReview';
import { RouteChoice } from './RouteChoice';
import { useGpxFiles } from './useGpxFiles';

/** Imports hikes from GPX files or, with `hikeId`, gives that hike a route from one file. */
export function GpxImportScreen({ route }: RootScreenProps<'GpxImport'>): ReactElement {
    const { hikeId } = route.params;
    const { reviews, errorMessage, reviewTask, chooseFiles } = useGpxFiles(!hikeId);
    const header = <StackHeader title={hikeId ? 'Add a route' : 'Import GPX files'} />;

    if (reviews && !errorMessage) {
        return hikeId ? (
            <Screen header={header}>
                <RouteChoice hikeId={hikeId} reviews={reviews} onChooseFile={chooseFiles} />
            </Screen>
        ) : (
            <ImportReview header={header} reviews={reviews} onChooseFiles={chooseFiles} />
        );
    }
    return (
        <Screen header={header}>
            <ScrollContent>
                {reviewTask.isRunning ? (
                    <>
                        <ProgressCard
                            title="Looking for hikes"
                            progress={reviewTask.progress}
                            onCancel={reviewTask.cancel}
                        />
                        <Skeleton heights={[164, 164]} />
                    </>
                ) : errorMessage ? (
                    <ErrorCard
                        title="Your files couldn’t be opened"
                        error={{ message: errorMessage }}
                        onRetry={chooseFiles}
                    />
                ) : (
                    <MessageCard
                        title="Bring your tracks"
                        message="Most watches, GPS units and hiking apps can export a hike as a GPX file."
                    >
                        <Button
                            label={hikeId ? 'Choose a file' : 'Choose files'}
                            icon="file-import-outline"
                            onPress={chooseFiles}
                        />
                    </MessageCard>
                )}
            </ScrollContent>
        </Screen>
    );
}
