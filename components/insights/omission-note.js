import { useTranslator } from '../../global/language';
import Text from '../ui/text';

/** Says how many puzzles a figure leaves out. `reason` is a key below `insights.omitted`. */
export default function OmissionNote({ reason, count }) {
  const { t } = useTranslator();
  if (count === 0) return null;
  return (
    <Text size={12} color="muted">
      {t(`insights.omitted.${reason}`, { count })}
    </Text>
  );
}
