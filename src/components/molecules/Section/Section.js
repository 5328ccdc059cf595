import { Column, Row, Text } from '@/components/atoms';

/** A heading above its content. `trailing` sits opposite the heading. */
export function Section({
  title,
  variant = 'label',
  trailing,
  gap = 'sm',
  children,
}) {
  return (
    <Column gap={gap}>
      <Row canWrap isSpread>
        <Text variant={variant} role="heading">
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
