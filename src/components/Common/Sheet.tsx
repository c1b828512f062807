import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { AppText } from './AppText';
import { useStateStyles } from './states.style';
import { useBackButton } from './useBackButton';

interface SheetProps extends PropsWithChildren {
    isOpen: boolean;
    /** Called when the hiker dismisses the sheet. It must set `isOpen` to false. */
    onClose: () => void;
    title?: string;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel="Close"
        />
    );
}

/** A modal bottom sheet as tall as its content. Its children render outside the screen's route. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactElement {
    const styles = useStateStyles();
    const insets = useSafeAreaInsets();
    const sheetRef = useRef<BottomSheetModal>(null);
    const isPresentedRef = useRef(false);

    useBackButton(isOpen ? onClose : null);
    useEffect(() => {
        if (isOpen) {
            Keyboard.dismiss();
            sheetRef.current?.present();
        } else if (isPresentedRef.current) {
            sheetRef.current?.dismiss();
        }
        isPresentedRef.current = isOpen;
    }, [isOpen]);

    function handleDismiss(): void {
        if (isPresentedRef.current) {
            isPresentedRef.current = false;
            onClose();
        }
    }

    return (
        <BottomSheetModal
            ref={sheetRef}
            accessible={false}
            onDismiss={handleDismiss}
            stackBehavior="push"
            topInset={insets.top + SCREEN_MARGIN}
            backdropComponent={Backdrop}
            backgroundStyle={styles.sheetBackground}
            handleIndicatorStyle={styles.sheetHandle}
        >
            <BottomSheetScrollView
                accessibilityViewIsModal
                contentContainerStyle={[
                    styles.sheetContent,
                    { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) },
                ]}
            >
                {title ? (
                    <AppText role="heading" variant="heading" numberOfLines={3}>
                        {title}
                    </AppText>
                ) : null}
                {children}
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
