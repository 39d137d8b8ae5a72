import { View } from 'react-native';
import { closeOverlay } from '../../global/overlay';
import Icon from './icon';
import ListRow from './list-row';
import Sheet from './sheet';

/** A sheet that closes on choosing one of `options`: `[{ value, label, hint, icon, iconColor }]`. */
export default function OptionSheet({ title, options, value, onSelect, children }) {
  function selectOption(option) {
    closeOverlay();
    onSelect(option.value);
  }

  return (
    <Sheet title={title}>
      <View role="radiogroup" aria-label={title}>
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
              onPress={() => selectOption(option)}
            />
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}
