import { View } from 'react-native';
import Icon from './icon';
import ListRow from './list-row';

/** Radio rows for `options`: `[{ value, label, hint, icon, iconColor }]`. */
export default function OptionList({ label, options, value, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            icon={option.icon}
            iconColor={option.iconColor}
            title={option.label}
            subtitle={option.hint}
            accessory={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'muted'}
              />
            }
            onPress={() => onSelect(option.value)}
          />
        );
      })}
    </View>
  );
}
