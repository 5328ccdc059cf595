import { Column, Text } from '@/components/atoms';
import { Illustration } from '../Illustration/Illustration';
import { styles } from './styles';

/** A centered illustration, title and message. Other props go to `Illustration`. */
export function EmptyState({ title, message, children, ...illustrationProps }) {
  return (
    <Column gap="md" style={styles.emptyState}>
      <Illustration {...illustrationProps} />
      <Text variant="headline" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}
