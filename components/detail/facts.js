import { useTranslator } from '../../global/language';
import StatTiles from '../ui/stat-tiles';

const EMPTY_VALUE = '–';

export default function Facts({ puzzle: { pieceCount, year, boxNumber } }) {
  const { t, formatNumber } = useTranslator();
  const stats = [
    { label: t('fields.pieceCount'), value: pieceCount ? formatNumber(pieceCount) : EMPTY_VALUE },
    { label: t('fields.year'), value: String(year ?? EMPTY_VALUE) },
    { label: t('fields.boxNumber'), value: boxNumber ?? EMPTY_VALUE },
  ];
  return <StatTiles stats={stats} />;
}
