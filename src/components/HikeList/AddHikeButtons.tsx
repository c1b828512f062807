import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../Common/Button';
import { useStyles } from './style';

export function AddHikeButtons(): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <View style={styles.addButtons}>
            <Button
                label="Import from Health"
                icon="heart-pulse"
                variant="secondary"
                style={styles.addButton}
                onPress={() => navigation.navigate('HealthImport', {})}
            />
            <Button
                label="New hike"
                icon="plus"
                style={styles.addButton}
                onPress={() => navigation.navigate('HikeEditor', {})}
            />
        </View>
    );
}
