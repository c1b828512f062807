import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorCard } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Skeleton } from '../Common/Skeleton';
import { useStoreWording } from './useStoreWording';

interface LoadingStatusProps {
    error: { message?: string } | undefined;
    retry: () => void;
    /** True below a list that already shows the newer workouts. */
    hasWorkouts?: boolean;
}

const SKELETON_HEIGHTS = [73, 73, 73, 73];

/** A read of the health store that is in progress or has failed. */
export function LoadingStatus({ error, retry, hasWorkouts }: LoadingStatusProps): ReactElement {
    const navigation = useNavigation();
    const { storeName } = useStoreWording();
    if (error) {
        return (
            <ErrorCard
                title={`${hasWorkouts ? 'Older' : 'Your'} workouts couldn’t be read`}
                error={error}
                onRetry={retry}
            />
        );
    }
    if (hasWorkouts) {
        return <ProgressCard title="Looking for older workouts" progress={null} />;
    }
    return (
        <>
            <ProgressCard
                title="Looking for workouts"
                detail={`Reading ${storeName} on this phone`}
                progress={null}
                onCancel={navigation.goBack}
            />
            <Skeleton heights={SKELETON_HEIGHTS} />
        </>
    );
}
