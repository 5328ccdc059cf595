import { Caption, Column, Spinner } from '@/components/atoms';
import { styles } from './styles';

export function LoadingState({ message }) {
  return (
    <Column gap="sm" accessible aria-busy style={styles.loadingState}>
      <Spinner size={28} />
      <Caption isCentered>{message}</Caption>
    </Column>
  );
}
