import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import { ListRow } from '../Common/ListRow';

export function AboutRow(): ReactElement {
    const navigation = useNavigation();
    return (
        <ListRow
            icon="information-outline"
            title={`Ridgebook ${version}`}
            subtitle="Credits and licences"
            onPress={() => navigation.navigate('About')}
        />
    );
}
