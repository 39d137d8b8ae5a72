import { View } from 'react-native';
import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '../../global/theme';
import { getSurfaceStyle } from './card';
import Text from './text';
import Touchable from './touchable';

export default function SegmentedControl({ label, options, getOptionLabel, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text weight="medium" color={isSelected ? 'text' : 'muted'} style={styles.label}>
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: CONTROL_RADIUS + 3,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
  },
  selected: { ...getSurfaceStyle(colors), borderRadius: CONTROL_RADIUS },
  label: { textAlign: 'center' },
}));
