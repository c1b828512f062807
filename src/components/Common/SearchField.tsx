import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps extends TextBoxProps {
    placeholder: string;
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
    const clearButton = (
        <IconButton
            variant="plain"
            icon="close-circle"
            accessibilityLabel="Clear search"
            onPress={() => props.onChangeText('')}
        />
    );
    return (
        <TextBox
            accessibilityLabel={props.placeholder}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_SEARCH_LENGTH}
            maxFontSizeMultiplier={1.4}
            leftIcon={<Icon name="magnify" color="textSecondary" />}
            rightIcon={props.value ? clearButton : undefined}
            {...props}
        />
    );
}
