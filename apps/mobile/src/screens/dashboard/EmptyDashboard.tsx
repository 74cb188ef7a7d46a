import type { ReactNode } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { FirstDrawButtons } from '../../components/FirstDrawButtons';
import { EmptyState, useColors, View } from '../../design-system';
import { useI18n } from '../../i18n';

const ILLUSTRATION_BARS = [
  { y: 40, markerX: 55 },
  { y: 60, markerX: 67 },
  { y: 80, markerX: 60 },
];

export function EmptyDashboard({ onImportReport }: { onImportReport: () => void }): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <View grow={1} />
      <EmptyState
        title={t('dashboard.empty.title')}
        message={t('dashboard.empty.message')}
        illustration={<ReportIllustration />}
      >
        <FirstDrawButtons onImportReport={onImportReport} />
      </EmptyState>
      <View grow={2} />
    </>
  );
}

function ReportIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={128} height={128} viewBox="0 0 120 120" aria-hidden>
      <Circle cx={60} cy={60} r={60} fill={colors.accentSurface} />
      <Rect
        x={25}
        y={14}
        width={70}
        height={92}
        rx={10}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={2.2}
      />
      {ILLUSTRATION_BARS.map(({ y, markerX }) => (
        <G key={y}>
          <Rect x={35} y={y - 3} width={50} height={6} rx={3} fill={colors.surfaceMuted} />
          <Rect x={45} y={y - 3} width={30} height={6} rx={3} fill={colors.rangeBand} />
          <Circle cx={markerX} cy={y} r={4.5} fill={colors.inRange} />
        </G>
      ))}
    </Svg>
  );
}
