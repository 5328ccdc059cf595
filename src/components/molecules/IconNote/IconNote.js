import { Icon, Row, Text } from '@/components/atoms';
import { styles } from './styles';

/** A short line of text after a small icon. */
export function IconNote({
  icon,
  text,
  variant = 'captionStrong',
  color,
  ...props
}) {
  return (
    <Row style={styles.note} {...props}>
      <Icon name={icon} size={15} color={color} />
      <Text variant={variant} color={color} isFlexible>
        {text}
      </Text>
    </Row>
  );
}
