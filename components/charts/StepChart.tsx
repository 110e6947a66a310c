import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { createStepChartPaths } from '@/lib/charts/chartGeometry';

const HEIGHT = 68;
const LINE_WIDTH = 2;

/** Keeps its height without `values`, so that the rows do not move when a long list has loaded. */
export function StepChart({ values }: { values: readonly number[] }) {
  const { colors, tints } = useTheme();
  const [width, setWidth] = useState(0);
  const { line, area, zeroY } = createStepChartPaths(values, width, HEIGHT, LINE_WIDTH / 2);

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && values.length > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={area} fill={tints.teal.fill} />
          {zeroY !== undefined && (
            <Line
              x1={0}
              x2={width}
              y1={zeroY}
              y2={zeroY}
              stroke={colors.controlOutline}
              strokeDasharray={[3, 3]}
            />
          )}
          <Path
            d={line}
            fill="none"
            stroke={colors.focus}
            strokeWidth={LINE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
