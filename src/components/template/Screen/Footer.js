import { View } from 'react-native';
import { Column, Row } from '@/components/atoms';
import { useStyles } from './styles';

export function Footer({ action, above, beside, below, hasBorder }) {
  const styles = useStyles();
  return (
    <View style={[styles.footer, hasBorder && styles.footerWithBorder]}>
      <Column gap="md" style={styles.footerContent}>
        {above}
        {beside ? (
          <Row>
            <Column isFlexible>{beside}</Column>
            {action}
          </Row>
        ) : (
          action
        )}
        {below}
      </Column>
    </View>
  );
}
