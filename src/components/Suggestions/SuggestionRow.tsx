import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAltitude } from '../../domain/format';
import { formatKindAndAltitude } from '../../domain/placeGroups';
import type { Suggestion, SuggestionChoice } from '../../domain/suggestion';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Chip, ChipGroup } from '../Common/Chip';
import { Icon, type IconName } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { PlaceBadge } from '../Common/PlaceBadge';
import { useShowsLeadingIcons, useTextRelativeWidth } from '../Common/useTextRelativeWidth';
import { useStyles } from './style';

interface SuggestionRowProps {
    suggestion: Suggestion;
    /** Undefined until the hiker has answered. */
    choice: SuggestionChoice | undefined;
    onChoose: (choice: SuggestionChoice) => void;
}

const CHOICES: Record<SuggestionChoice, { label: string; icon: IconName }> = {
    reached: { label: 'Added as reached', icon: 'check-circle' },
    notReached: { label: 'Added as not reached', icon: 'link-variant' },
    dismissed: { label: 'Dismissed for this hike', icon: 'eye-off-outline' },
};

/** The width, at normal text size, that leaves room for a button beside the text. */
const MIN_SINGLE_LINE_WIDTH = 360;

function ChoiceButtons({ suggestion, onChoose }: Omit<SuggestionRowProps, 'choice'>): ReactElement {
    const { spot, reached } = suggestion;
    return (
        <ChipGroup>
            {!reached && (
                <Chip
                    isOnCard
                    label="Not reached"
                    accessibilityLabel={`Add ${spot.name} as not reached`}
                    onPress={() => onChoose('notReached')}
                />
            )}
            <Chip
                isOnCard
                isFilled={reached}
                label={reached ? 'Yes' : 'I reached it'}
                accessibilityLabel={`Yes, I reached ${spot.name}`}
                onPress={() => onChoose('reached')}
            />
        </ChipGroup>
    );
}

/** The answer replaces the question or the buttons, so the row keeps its height. */
export function SuggestionRow({ suggestion, choice, onChoose }: SuggestionRowProps): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const isNarrow = useTextRelativeWidth() < MIN_SINGLE_LINE_WIDTH;
    const showsBadge = useShowsLeadingIcons();
    const { spot, reached, offsetM } = suggestion;
    const hasButtonLine = !reached || isNarrow;
    const question = reached
        ? 'On your route. Reached it?'
        : `Passed ${formatAltitude(offsetM, units)} away`;
    const buttons = <ChoiceButtons suggestion={suggestion} onChoose={onChoose} />;
    const answer = choice && (
        <AppText aria-live="polite" variant="caption" color="link">
            {CHOICES[choice].label}
        </AppText>
    );
    const trailingControl = choice ? (
        <View style={styles.answerMark}>
            <Icon name={CHOICES[choice].icon} size={24} color="tint" />
        </View>
    ) : (
        <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={`Dismiss ${spot.name}`}
            onPress={() => onChoose('dismissed')}
        />
    );
    return (
        <View style={styles.row}>
            <View style={styles.summary}>
                {showsBadge && (
                    <View style={styles.badge}>
                        <PlaceBadge kind={spot.kind} />
                    </View>
                )}
                <View accessible style={styles.text}>
                    <AppText variant="bodyMedium">{spot.name}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {formatKindAndAltitude(spot, units)}
                    </AppText>
                    {answer && !hasButtonLine ? (
                        answer
                    ) : (
                        <AppText variant="caption" color="textSecondary">
                            {question}
                        </AppText>
                    )}
                </View>
                {!choice && !hasButtonLine && buttons}
                {!isNarrow && trailingControl}
            </View>
            {hasButtonLine && (
                <View style={[styles.buttonLine, showsBadge && styles.badgeIndent]}>
                    <View style={styles.buttons}>{answer ?? buttons}</View>
                    {isNarrow && trailingControl}
                </View>
            )}
        </View>
    );
}
