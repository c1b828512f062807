import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAltitude } from '../../domain/format';
import { formatKindAndAltitude } from '../../domain/placeGroups';
import type { Suggestion, SuggestionChoice } from '../../domain/suggestion';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { PlaceBadge } from '../Common/PlaceBadge';
import { useStyles } from './style';

interface SuggestionRowProps {
    suggestion: Suggestion;
    /** Undefined until the hiker has answered. */
    choice: SuggestionChoice | undefined;
    onChoose: (choice: SuggestionChoice) => void;
}

const CHOICE_LABELS: Record<SuggestionChoice, string> = {
    reached: 'Added as reached',
    notReached: 'Added as not reached',
    dismissed: 'Dismissed for this hike',
};

export function SuggestionRow({ suggestion, choice, onChoose }: SuggestionRowProps): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const { spot, reached, offsetM } = suggestion;
    const question = reached
        ? 'On your route. Did you reach it?'
        : `Passed ${formatAltitude(offsetM, units)} away.`;
    return (
        <View style={styles.row}>
            <View style={styles.badge}>
                <PlaceBadge kind={spot.kind} />
            </View>
            <View style={styles.content}>
                <View accessible style={reached ? styles.text : styles.fullWidthText}>
                    <AppText variant="bodyMedium">{spot.name}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {formatKindAndAltitude(spot, units)}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {choice ? CHOICE_LABELS[choice] : question}
                    </AppText>
                </View>
                {!choice && !reached && (
                    <Chip
                        isOnCard
                        isFilled
                        label="Not reached"
                        accessibilityLabel={`Add ${spot.name} as not reached`}
                        onPress={() => onChoose('notReached')}
                    />
                )}
                {!choice && (
                    <Chip
                        isOnCard
                        isFilled={reached}
                        label={reached ? 'Yes' : 'I reached it'}
                        accessibilityLabel={`Yes, I reached ${spot.name}`}
                        onPress={() => onChoose('reached')}
                    />
                )}
            </View>
            {choice ? (
                <View style={styles.answerMark}>
                    {choice !== 'dismissed' && (
                        <Icon
                            name={choice === 'reached' ? 'check-circle' : 'check'}
                            size={24}
                            color="tint"
                        />
                    )}
                </View>
            ) : (
                <IconButton
                    icon="close"
                    variant="plain"
                    accessibilityLabel={`Dismiss ${spot.name}`}
                    onPress={() => onChoose('dismissed')}
                />
            )}
        </View>
    );
}
