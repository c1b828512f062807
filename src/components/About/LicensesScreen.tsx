import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { packages } from '../../../assets/licenses.json';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AppText } from '../Common/AppText';
import { ListCell } from '../Common/Card';
import { StackHeader } from '../Common/Header';
import { useLayoutStyles } from '../Common/layout.style';
import { ListRow } from '../Common/ListRow';
import { Screen } from '../Common/Screen';
import { Sheet } from '../Common/Sheet';

export function LicensesScreen(): ReactElement {
    const layoutStyles = useLayoutStyles();
    const insets = useSafeAreaInsets();
    // The selection outlasts the sheet, so that its text stays while the sheet slides away.
    const [selectedPackage, setSelectedPackage] = useState(packages[0]);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <Screen header={<StackHeader title="Licences" />}>
            <FlashList
                data={packages}
                keyExtractor={({ name }) => name}
                contentContainerStyle={{
                    ...layoutStyles.listContent,
                    paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
                }}
                renderItem={({ item, index }) => (
                    <ListCell isFirst={index === 0} isLast={index === packages.length - 1}>
                        <ListRow
                            title={item.name}
                            subtitle={item.license}
                            onPress={() => {
                                setSelectedPackage(item);
                                setIsSheetOpen(true);
                            }}
                        />
                    </ListCell>
                )}
            />
            <Sheet
                title={selectedPackage.name}
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            >
                <AppText variant="caption">
                    {selectedPackage.text ||
                        `Published under the ${selectedPackage.license} licence.`}
                </AppText>
            </Sheet>
        </Screen>
    );
}
