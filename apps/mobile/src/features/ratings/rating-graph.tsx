import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useColors } from '@/ui/theme';

// With less, one ordinary result would fill the graph from bottom to top.
const LEAST_RANGE = 60;

export function RatingGraph({ history, height }: { history: number[]; height: number }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  if (history.length < 2) return null;

  const [low, high] = [Math.min(...history), Math.max(...history)];
  const range = Math.max(high - low, LEAST_RANGE);
  const points = history.map((rating, index) => {
    const x = (100 * index) / (history.length - 1);
    return `${x},${(100 * ((low + high) / 2 - rating)) / range}`;
  });
  const label = t('ratings.graph', { from: history[0], to: history.at(-1) });
  return (
    <View accessible role="img" aria-label={label} style={{ height }}>
      <Svg width="100%" height="100%" viewBox="-2 -56 104 112" preserveAspectRatio="none">
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
