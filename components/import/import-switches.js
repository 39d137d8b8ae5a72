import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import SwitchRow from '../ui/switch-row';

/** The switches that affect at least one row of this file. */
export default function ImportSwitches({ plan, choices, onChange }) {
  const { t } = useTranslator();
  const affectedRowCounts = {
    keepInvalidRows: plan.recoverableRowCount,
    applyOlderEdits: plan.olderEditCount,
  };
  const switches = Object.entries(affectedRowCounts).filter(([, count]) => count > 0);
  if (switches.length === 0) return null;
  return (
    <Card isList>
      {switches.map(([key, count]) => (
        <SwitchRow
          key={key}
          title={t(`backup.${key}.title`, { count })}
          subtitle={t(`backup.${key}.hint`)}
          value={choices[key]}
          onChange={(value) => onChange({ [key]: value })}
        />
      ))}
    </Card>
  );
}
