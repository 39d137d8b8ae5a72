import { parseQuantity } from '../../catalog/integers';
import { useTranslator } from '../../global/language';
import Chip from '../ui/chip';
import ChipRow from '../ui/chip-row';

const COMMON_PIECE_COUNTS = [500, 1000, 1500, 2000, 3000, 5000];

export default function PieceCountChips({ value, onChange }) {
  const { t, formatNumber } = useTranslator();
  return (
    <ChipRow role="radiogroup" aria-label={t('editor.commonSizes')}>
      {COMMON_PIECE_COUNTS.map((count) => (
        <Chip
          key={count}
          label={formatNumber(count)}
          isSelected={count === parseQuantity(value)}
          onPress={() => onChange(String(count))}
        />
      ))}
    </ChipRow>
  );
}
