import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { PAGE_PADDING } from '../../src/theme';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import FullScreenModal from '../ui/FullScreenModal';
import SearchField from '../ui/SearchField';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

const OptionList = ({ options, onSelect }) => {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const matchingOptions = options.filter(({ label }) =>
        label.toLowerCase().includes(searchText.trim().toLowerCase()),
    );

    const renderOption = ({ item }) => (
        <TouchableRipple role="button" onPress={() => onSelect(item.value)} style={styles.option}>
            <AppText variant="bodyLarge">{item.label}</AppText>
        </TouchableRipple>
    );

    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label={t('common.typeToSearch')}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            </View>
            <FlatList
                data={matchingOptions}
                keyExtractor={option => String(option.value)}
                renderItem={renderOption}
                ListEmptyComponent={
                    <EmptyState
                        icon="magnify"
                        title={t('common.noMatch')}
                        message={t('common.noMatchHint')}
                    />
                }
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
            />
        </>
    );
};

/** A choice from a list that is long enough to need searching. */
const SelectField = ({ name, label, hint, options }) => {
    const { field, fieldState } = useController({ name });
    const [isOpen, setIsOpen] = useState(false);

    const selectValue = value => {
        setIsOpen(false);
        field.onChange(value);
    };

    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error}>
            <PickerButton
                label={label}
                text={options.find(({ value }) => value === field.value)?.label}
                icon="chevron-down"
                isInvalid={fieldState.invalid}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <FullScreenModal title={label} onClose={() => setIsOpen(false)}>
                    <OptionList options={options} onSelect={selectValue} />
                </FullScreenModal>
            )}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    search: { paddingBottom: 8, paddingHorizontal: PAGE_PADDING },
    option: { paddingHorizontal: PAGE_PADDING, paddingVertical: 12 },
});

export default SelectField;
