import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/atoms';
import { playSelectionHaptic } from '@/utils/haptics';
import { useStyles } from './styles';

/** `options` is `{ value, title, icon? }[]`. With `isTabs` it switches views; without, it sets a value. */
export function SegmentedControl({ label, options, value, onChange, isTabs }) {
  const styles = useStyles();
  const selectValue = nextValue => {
    playSelectionHaptic();
    onChange(nextValue);
  };
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.control}
    >
      {options.map(option => {
        const isActive = option.value === value;
        const color = isActive ? 'background' : 'text';
        const roleProps = isTabs
          ? { role: 'tab', 'aria-selected': isActive }
          : { role: 'radio', 'aria-checked': isActive };
        return (
          <Touchable
            key={option.value}
            label={option.title}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
            {...roleProps}
          >
            {isActive && <View style={styles.activeFill} />}
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant="buttonCompact"
              color={color}
              isCentered
              style={styles.title}
            >
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
