import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useToday } from '../../src/hooks/useGym';
import { CARD_RADIUS, PAGE_PADDING, useThemedStyles } from '../../src/theme';
import { formatDate, formatLongDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Column from '../ui/Column';

const DAY_WIDTH = 56;
const DAY_GAP = 8;
const DAYS_BEFORE_SELECTION = 2;

const DayButton = ({ date, isAvailable, isSelected, onPress }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const isToday = date === useToday();
    const dateText = formatLongDate(date);
    const label =
        isAvailable === undefined
            ? dateText
            : t(isAvailable ? 'book.availableDay' : 'book.unavailableDay', { date: dateText });

    return (
        <TouchableRipple
            borderless
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.day, isSelected && styles.selectedDay]}>
            <Column gap={2} align="center">
                <AppText
                    variant="labelSmall"
                    color={isSelected ? 'onPrimary' : 'muted'}
                    isSingleLine>
                    {isToday ? t('book.today') : formatDate(date, 'ddd')}
                </AppText>
                <AppText
                    variant="titleLarge"
                    color={isSelected ? 'onPrimary' : 'text'}
                    isSingleLine>
                    {formatDate(date, 'D')}
                </AppText>
                <View
                    style={[
                        styles.dot,
                        isAvailable && (isSelected ? styles.selectedDot : styles.availableDot),
                    ]}
                />
            </Column>
        </TouchableRipple>
    );
};

/** @param {{availableDates?: string[]}} props These dates get a dot. Undefined while unknown. */
const DateStrip = ({ dates, availableDates, selectedDate, onSelect }) => {
    const styles = useThemedStyles(createStyles);
    const scrollViewRef = useRef(null);
    const firstVisibleIndex = Math.max(0, dates.indexOf(selectedDate) - DAYS_BEFORE_SELECTION);
    const scrollOffset = firstVisibleIndex * (DAY_WIDTH + DAY_GAP);

    useEffect(() => {
        scrollViewRef.current.scrollTo({ x: scrollOffset });
    }, [scrollOffset]);
    // A phone ignores scrollTo until the content has been laid out.
    const jumpToSelection = () =>
        scrollViewRef.current.scrollTo({ x: scrollOffset, animated: false });

    return (
        <View>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                onContentSizeChange={jumpToSelection}
                contentContainerStyle={styles.strip}>
                {dates.map(date => (
                    <DayButton
                        key={date}
                        date={date}
                        isAvailable={availableDates?.includes(date)}
                        isSelected={date === selectedDate}
                        onPress={() => onSelect(date)}
                    />
                ))}
            </ScrollView>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        strip: {
            gap: DAY_GAP,
            paddingBottom: 4,
            paddingHorizontal: PAGE_PADDING,
            paddingTop: PAGE_PADDING,
        },
        day: {
            backgroundColor: colors.card,
            borderColor: colors.hairline,
            borderRadius: CARD_RADIUS,
            borderWidth: 1,
            paddingVertical: 8,
            width: DAY_WIDTH,
        },
        selectedDay: { backgroundColor: colors.primary, borderColor: colors.primary },
        dot: { borderRadius: 3, height: 6, width: 6 },
        availableDot: { backgroundColor: colors.success },
        selectedDot: { backgroundColor: colors.onPrimary },
    });

export default DateStrip;
