import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { comparePeriods, formatPeriod, shiftPeriod, type Period } from '../../domain/stats/period';
import { getLastPeriod } from '../../domain/stats/selection';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { Sheet } from '../Common/Sheet';
import { Touchable } from '../Common/Touchable';
import { PeriodPicker } from './PeriodPicker';
import { useStyles } from './style';

interface PeriodNavigatorProps {
    period: Period;
    lastStartAt: string | null;
    today: Date;
    onChange: (period: Period) => void;
}

export function PeriodNavigator({
    period,
    lastStartAt,
    today,
    onChange,
}: PeriodNavigatorProps): ReactElement {
    const styles = useStyles();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const lastPeriod = getLastPeriod(period.unit, lastStartAt, today);

    function handleSelect(selectedPeriod: Period): void {
        setIsPickerOpen(false);
        onChange(selectedPeriod);
    }

    return (
        <View style={styles.navigator}>
            <IconButton
                variant="plain"
                icon="chevron-left"
                accessibilityLabel={`Previous ${period.unit}`}
                onPress={() => onChange(shiftPeriod(period, -1))}
            />
            <Touchable
                accessibilityLabel={`${formatPeriod(period)}. Choose a ${period.unit}`}
                onPress={() => setIsPickerOpen(true)}
                style={styles.periodButton}
            >
                <AppText variant="heading" style={styles.periodLabel}>
                    {formatPeriod(period)}
                </AppText>
                <Icon name="menu-down" />
            </Touchable>
            <IconButton
                variant="plain"
                icon="chevron-right"
                accessibilityLabel={`Next ${period.unit}`}
                isDisabled={comparePeriods(period, lastPeriod) >= 0}
                onPress={() => onChange(shiftPeriod(period, 1))}
            />
            <Sheet
                title={`Choose a ${period.unit}`}
                isOpen={isPickerOpen}
                onClose={() => setIsPickerOpen(false)}
            >
                <PeriodPicker period={period} lastPeriod={lastPeriod} onSelect={handleSelect} />
            </Sheet>
        </View>
    );
}
