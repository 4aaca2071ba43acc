import { MAX_BOOKING_SERIES_WEEKS } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CheckRow from '../../components/forms/CheckRow';
import FieldFrame from '../../components/forms/FieldFrame';
import AppButton from '../../components/ui/AppButton';
import Card from '../../components/ui/Card';
import DetailRow from '../../components/ui/DetailRow';
import Pill from '../../components/ui/Pill';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Stepper from '../../components/ui/Stepper';
import { useCreateBookingSeries, useSeriesPreview } from '../../src/hooks/bookings';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useGym } from '../../src/hooks/useGym';
import { displayToast } from '../../src/store/feedbackStore';
import { joinDetails } from '../../src/utils/formatting';

const DEFAULT_WEEK_COUNT = 8;

const BookingSeriesScreen = ({ route }) => {
    const { t } = useTranslation();
    const { settings, gymTime } = useGym();
    const { member, session } = route.params;
    const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
    const [confirm, setConfirm] = useState(true);
    const createSeries = useCreateBookingSeries();
    const closeScreen = useCloseScreen();

    const series = { memberId: member.id, providerId: session.provider.id, start: session.start };
    // A week's result depends only on earlier weeks, so one preview serves every length.
    const previewQuery = useSeriesPreview({ ...series, weekCount: MAX_BOOKING_SERIES_WEEKS });

    const reportSuccess = ({ bookings }) => {
        displayToast(t('series.booked', { count: bookings.length }));
        closeScreen();
    };

    const renderPreview = allWeeks => {
        const weeks = allWeeks.slice(0, weekCount);
        const freeCount = weeks.filter(week => !week.errorCode).length;
        return (
            <>
                <Card>
                    {weeks.map(({ start, errorCode }) => (
                        <DetailRow
                            key={start}
                            icon="calendar-outline"
                            text={gymTime.formatDateTime(start)}
                            trailing={
                                <Pill
                                    tone={errorCode ? 'warning' : 'success'}
                                    label={t(`series.result.${errorCode ?? 'free'}`)}
                                />
                            }
                        />
                    ))}
                </Card>
                <AppButton
                    label={t('series.book', { count: freeCount })}
                    mutation={createSeries}
                    disabled={freeCount === 0}
                    onPress={() =>
                        createSeries.submit(
                            { ...series, weekCount, confirm },
                            { onSuccess: reportSuccess },
                        )
                    }
                />
            </>
        );
    };

    return (
        <Screen
            title={t('series.title')}
            subtitle={joinDetails(member.name, session.provider.name)}>
            <ScrollContent>
                <FieldFrame label={t('series.weekCount')}>
                    <Stepper
                        value={weekCount}
                        minValue={2}
                        maxValue={MAX_BOOKING_SERIES_WEEKS}
                        onChange={setWeekCount}
                    />
                </FieldFrame>
                {!settings.autoConfirm && (
                    <CheckRow
                        label={t('series.confirm')}
                        hint={t('series.confirmHint')}
                        isChecked={confirm}
                        onChange={setConfirm}
                    />
                )}
                <QueryContent query={previewQuery}>{renderPreview}</QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default BookingSeriesScreen;
