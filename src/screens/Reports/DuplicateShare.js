import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Caption, Card, Column, Row, Text } from '@/components/atoms';
import { useTheme } from '@/theme';
import { formatBytes, formatDate, formatShare } from '@/utils/format';
import { LegendItem } from './LegendItem';
import { useStyles } from './styles';

const COLORS_BY_KIND = {
  identical: 'primary',
  similar: 'warning',
  other: 'chartBar',
};
const RING = { cx: 50, cy: 50, r: 37, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

function Arc({ start, fraction, color }) {
  return (
    <Circle
      {...RING}
      stroke={color}
      strokeWidth={22}
      strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
      transform={`rotate(${start * 360 - 90} ${RING.cx} ${RING.cy})`}
    />
  );
}

function Pie({ totalBytes, bytesByKind }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const identical = bytesByKind.identical / Math.max(totalBytes, 1);
  const similar = bytesByKind.similar / Math.max(totalBytes, 1);
  const percent = formatShare(identical + similar);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.pieLabel', {
        percent,
        size: formatBytes(totalBytes),
      })}
      style={styles.pie}
    >
      <Svg
        viewBox="0 0 100 100"
        width="100%"
        height="100%"
        style={styles.pieRing}
      >
        <Circle {...RING} stroke={colors.border} strokeWidth={25} />
        <Arc start={0} fraction={1} color={colors.chartBar} />
        <Arc start={0} fraction={identical} color={colors.primary} />
        <Arc start={identical} fraction={similar} color={colors.warning} />
      </Svg>
      <Text variant="buttonCompact">{percent}</Text>
    </View>
  );
}

export function DuplicateShare({
  report: { totalBytes, bytesByKind },
  scannedAt,
}) {
  const { t } = useTranslation();
  return (
    <Card fill="surface">
      <Row gap="lg" canStack>
        <Pie totalBytes={totalBytes} bytesByKind={bytesByKind} />
        <Column gap="sm" isFlexible>
          <Column accessible>
            <Text variant="metric">{formatBytes(totalBytes)}</Text>
            <Caption>
              {t('reports.scanned', { date: formatDate(scannedAt) })}
            </Caption>
          </Column>
          {Object.entries(COLORS_BY_KIND).map(([kind, color]) => (
            <LegendItem
              key={kind}
              color={color}
              label={t(`reports.kind.${kind}`)}
              value={formatBytes(bytesByKind[kind])}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
