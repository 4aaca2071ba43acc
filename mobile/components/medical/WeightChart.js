import { addDays } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';
import { formatDate } from '../../src/utils/formatting';

const CHART_HEIGHT = 168;

const WeightChart = ({ series }) => {
    const { t } = useTranslation();
    const { colors, fonts } = useTheme();
    const [width, setWidth] = useState(0);

    const chartTheme = {
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.hairline,
        axis: colors.hairline,
        text: colors.text,
        mutedText: colors.muted,
        series: [colors.primary],
        typography: { fontFamily: fonts.default.fontFamily, axisLabelSize: 12 },
    };

    return (
        <View
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            testID="weight-chart"
            style={styles.frame}>
            {width > 0 && (
                <LineChart
                    data={series.points}
                    xKey="dayOffset"
                    yKey="weightKg"
                    width={width}
                    height={CHART_HEIGHT}
                    yDomain={{ ...series.axisRange, nice: true }}
                    formatXLabel={dayOffset =>
                        formatDate(addDays(series.firstDate, dayOffset), 'D MMM')
                    }
                    theme={chartTheme}
                    area
                    showDots
                    showHorizontalGridLines
                    accessibilityLabel={t('weight.chart', {
                        count: series.points.length,
                        weightKg: series.latestKg,
                    })}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT } });

export default WeightChart;
