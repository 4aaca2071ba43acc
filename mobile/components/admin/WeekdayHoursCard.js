import { SLOT_DURATIONS_MINUTES, hasOverlappingRules } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import { describeShifts } from '../../src/forms/weeklyHours';
import { formatWeekday } from '../../src/utils/formatting';
import ChoiceField from '../forms/ChoiceField';
import TimeRangeFields from '../forms/TimeRangeFields';
import AppButton from '../ui/AppButton';
import ButtonRow from '../ui/ButtonRow';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconAction from '../ui/IconAction';
import ItemSummary from '../ui/ItemSummary';
import SectionTitle from '../ui/SectionTitle';

const ShiftFields = ({ index, number, onRemove }) => {
    const { t } = useTranslation();
    const slotOptions = SLOT_DURATIONS_MINUTES.map(minutes => ({
        value: minutes,
        label: t('hours.minutes', { minutes }),
    }));

    return (
        <>
            <SectionTitle
                title={t('hours.shift', { number })}
                trailing={
                    <IconAction
                        icon="trash-can-outline"
                        color="error"
                        label={t('hours.removeShift')}
                        onPress={onRemove}
                    />
                }
            />
            <TimeRangeFields namePrefix={`rules.${index}.`} />
            <ChoiceField
                name={`rules.${index}.slotMinutes`}
                label={t('hours.slotLength')}
                options={slotOptions}
            />
            <Divider />
        </>
    );
};

/** @param {{shifts: object[]}} props The weekday's rules, each with its `index` and `key` in the form. */
const WeekdayHoursCard = ({ weekday, shifts, isExpanded, onToggle, onAdd, onRemove, onCopy }) => {
    const { t } = useTranslation();

    return (
        <Card isFlush>
            <TouchableRipple
                role="button"
                aria-expanded={isExpanded}
                onPress={onToggle}
                style={styles.summary}>
                <ItemSummary
                    title={formatWeekday(weekday)}
                    subtitle={describeShifts(shifts, t)}
                    trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                />
            </TouchableRipple>
            {isExpanded && (
                <Column style={styles.editor}>
                    {shifts.map(({ key, index }, shiftIndex) => (
                        <ShiftFields
                            key={key}
                            index={index}
                            number={shiftIndex + 1}
                            onRemove={() => onRemove(index)}
                        />
                    ))}
                    {hasOverlappingRules(shifts) && (
                        <Callout tone="error" message={t('validation.rules.overlap')} />
                    )}
                    <ButtonRow>
                        <AppButton
                            variant="tonal"
                            isCompact
                            label={t('hours.addShift')}
                            onPress={onAdd}
                        />
                        <AppButton
                            variant="text"
                            isCompact
                            label={t('hours.copy')}
                            onPress={onCopy}
                        />
                    </ButtonRow>
                </Column>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    summary: { paddingHorizontal: 16, paddingVertical: 12 },
    editor: { paddingBottom: 16, paddingHorizontal: 16 },
});

export default WeekdayHoursCard;
