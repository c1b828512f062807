import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatPeriod, type Period } from '../../domain/stats/period';
import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';

interface EmptyPeriodCardProps {
    /** The period of the last hike. Null in an empty journal. */
    latestPeriod: Period | null;
    onChange: (period: Period) => void;
}

export function EmptyPeriodCard({ latestPeriod, onChange }: EmptyPeriodCardProps): ReactElement {
    const navigation = useNavigation();
    if (!latestPeriod) {
        return (
            <MessageCard
                title="No hikes in this period"
                message="Your totals and records will grow here with every hike."
            >
                <Button
                    icon="plus"
                    label="Add your first hike"
                    onPress={() => navigation.navigate('HikeEditor', {})}
                />
            </MessageCard>
        );
    }
    const latestLabel = formatPeriod(latestPeriod);
    return (
        <MessageCard
            title="No hikes in this period"
            message={`Your latest hike was in ${latestLabel}.`}
        >
            <Button
                variant="tonal"
                label={`Show ${latestLabel}`}
                onPress={() => onChange(latestPeriod)}
            />
        </MessageCard>
    );
}
