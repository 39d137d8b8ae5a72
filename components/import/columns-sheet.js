import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CSV_FIELDS } from '../../backup/csv-format';
import { ADD_TO_NOTES, setColumnTarget } from '../../backup/match-columns';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import Button from '../ui/button';
import Chip from '../ui/chip';
import ChipGroup from '../ui/chip-group';
import Icon from '../ui/icon';
import ListRow from '../ui/list-row';
import Sheet from '../ui/sheet';
import Text from '../ui/text';
import { formatColumnName, formatColumnSample } from './column-labels';

const TARGETS = [null, ADD_TO_NOTES, ...CSV_FIELDS];

function formatTarget(t, target) {
  if (target === null) return t('backup.columns.ignore');
  return t(target === ADD_TO_NOTES ? 'backup.columns.addToNotes' : `fields.${target}`);
}

function ColumnRow({ name, sample, target, isExpanded, onToggle, onSelect }) {
  const { t } = useTranslator();
  const targetLabel = formatTarget(t, target);
  const accessory = (
    <>
      <Text size={12} weight="medium" color={target ? 'accent' : 'muted'} style={styles.target}>
        {targetLabel}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
    </>
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={sample}
        accessory={accessory}
        aria-label={`${name}, ${targetLabel}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <ChipGroup label={name}>
          {TARGETS.map((option) => (
            <Chip
              key={String(option)}
              label={formatTarget(t, option)}
              isSelected={option === target}
              onPress={() => onSelect(option)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

/** Lets the user point each column at a field, at the notes or at nothing. */
export default function ColumnsSheet({ columns, initialTargets, onChange }) {
  const { t } = useTranslator();
  const [targets, setTargets] = useState(initialTargets);
  const [expandedIndex, setExpandedIndex] = useState(null);

  function selectTarget(index, target) {
    const newTargets = setColumnTarget(targets, index, target);
    setTargets(newTargets);
    setExpandedIndex(null);
    onChange(newTargets);
  }

  return (
    <Sheet
      title={t('backup.columns.title')}
      footer={<Button label={t('actions.done')} onPress={closeOverlay} />}
    >
      <View>
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            name={formatColumnName(t, column, index)}
            sample={formatColumnSample(column)}
            target={targets[index]}
            isExpanded={index === expandedIndex}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
            onSelect={(target) => selectTarget(index, target)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '40%', textAlign: 'right' },
});
