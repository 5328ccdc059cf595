import { Caption, Cell, Text } from '@/components/atoms';
import { formatCount } from '@/utils/format';

// iOS does not shrink a fixed line height, and can then find no size that fits.
const FONT_LINE_HEIGHT = { lineHeight: null };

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
        style={FONT_LINE_HEIGHT}
      >
        {value}
      </Text>
      <Caption isCentered={isCentered}>{label}</Caption>
    </Cell>
  );
}
