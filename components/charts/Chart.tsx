import { View } from 'react-native';

import { describeChartAsText, type ChartDescription } from '@/lib/listTypes/summaryCardDescription';

import { BarChart } from './BarChart';
import { ColumnChart } from './ColumnChart';
import { DonutChart } from './DonutChart';
import { StepChart } from './StepChart';

/** Screen readers get the whole chart as one image, whose label has its figures. */
export function Chart({ chart, isNarrow }: { chart: ChartDescription; isNarrow: boolean }) {
  return (
    <View accessible role="img" aria-label={describeChartAsText(chart)}>
      {chart.kind === 'donut' && (
        <DonutChart entries={chart.entries} center={chart.center} isNarrow={isNarrow} />
      )}
      {chart.kind === 'bars' && <BarChart entries={chart.entries} />}
      {chart.kind === 'columns' && <ColumnChart entries={chart.entries} />}
      {chart.kind === 'steps' && <StepChart values={chart.values} />}
    </View>
  );
}
