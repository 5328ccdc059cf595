import { Caption, Cell, Text } from '@/components/atoms';
import { formatCount } from '@/utils/format';

/** A count above its label, as one cell of a row. */
export function Metric({ count, label, isCentered }) {
  const value = formatCount(count);
  return (
    <Cell accessible role="group" aria-label={`${value} ${label}`}>
      <Text
        variant="metric"
        color={count > 0 ? 'text' : 'textMuted'}
        isCentered={isCentered}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Caption isCentered={isCentered}>{label}</Caption>
    </Cell>
  );
}
