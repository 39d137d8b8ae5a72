import { closeOverlay } from '../../global/overlay';
import OptionList from './option-list';
import Sheet from './sheet';

/** A sheet with an OptionList. Choosing an option closes it. */
export default function OptionSheet({ title, options, value, onSelect, children }) {
  function selectOption(optionValue) {
    closeOverlay();
    onSelect(optionValue);
  }

  return (
    <Sheet title={title}>
      <OptionList label={title} options={options} value={value} onSelect={selectOption} />
      {children}
    </Sheet>
  );
}
