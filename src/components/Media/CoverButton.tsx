import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HikeOverview } from '../../domain/hike';
import { Touchable } from '../Common/Touchable';
import { HikeCover } from '../HikeList/HikeCover';
import { useStyles } from './style';

/** The cover of the hike detail screen, which opens the cover picker. */
export function CoverButton({ overview }: { overview: HikeOverview }): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Touchable
            accessibilityLabel="Change cover"
            onPress={() => navigation.navigate('CoverPicker', { hikeId: overview.hike.id })}
            style={styles.fill}
        >
            <HikeCover overview={overview} />
        </Touchable>
    );
}
