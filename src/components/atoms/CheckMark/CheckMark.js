import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** The box of a checkbox. `tone` is `primary` or `danger`. */
export function CheckMark({ isChecked, isLocked, tone = 'primary' }) {
  const styles = useStyles();
  const isDanger = tone === 'danger';
  return (
    <View
      style={[
        styles.box,
        isLocked && styles.locked,
        isChecked && styles.checked,
      ]}
    >
      {isLocked && <Icon name="lock" size={15} />}
      {isChecked && (
        <View style={[styles.fill, isDanger && styles.dangerFill]}>
          <Icon
            name="check"
            size={16}
            color={isDanger ? 'onDanger' : 'ink'}
            strokeWidth={3.5}
          />
        </View>
      )}
    </View>
  );
}
