import { useTheme } from '@/theme';
import { Column } from '../Layout/Layout';
import { useStyles } from './styles';

/** An outlined box. `fill` names a color of the theme. */
export function Card({ fill = 'background', isHeavy, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column
      gap="md"
      style={[
        styles.card,
        isHeavy && styles.heavy,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    />
  );
}
