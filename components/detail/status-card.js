import { StyleSheet, View } from 'react-native';
import { getDurationInDays, getNextStatus } from '../../catalog/status';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import StatusChip from '../puzzle/status-chip';
import StatusSheet from '../puzzle/status-sheet';
import { changeStatus } from '../puzzle/undoable-edits';
import Button from '../ui/button';
import Card from '../ui/card';
import Text from '../ui/text';
import { useCooldown } from '../ui/use-cooldown';
import WrappingRow from '../ui/wrapping-row';

export default function StatusCard({ puzzle }) {
  const { t, formatDate } = useTranslator();
  const { id, status, startedAt, completedAt } = puzzle;
  const nextStatus = getNextStatus(status);
  const dayCount = getDurationInDays(puzzle, getToday());
  const dateLabels = [
    startedAt && t('detail.started', { date: formatDate(startedAt) }),
    completedAt && t('detail.completed', { date: formatDate(completedAt) }),
  ].filter(Boolean);
  const setStatus = (newStatus) => changeStatus([id], newStatus);
  const [isCoolingDown, startCooldown] = useCooldown();

  function advanceStatus() {
    startCooldown();
    setStatus(nextStatus);
  }

  return (
    <Card>
      <View style={styles.summary}>
        <StatusChip status={status} />
        {dayCount !== null && (
          <Text weight="medium" color="heading">
            {t(`detail.duration.${status}`, { count: dayCount })}
          </Text>
        )}
      </View>
      {dateLabels.length > 0 && (
        <View style={[styles.summary, styles.dates]}>
          {dateLabels.map((label) => (
            <Text key={label} size={12} color="muted">
              {label}
            </Text>
          ))}
        </View>
      )}
      <WrappingRow>
        {nextStatus && (
          <Button
            label={t(`detail.moveTo.${nextStatus}`)}
            disabled={isCoolingDown}
            onPress={advanceStatus}
          />
        )}
        <Button
          variant="secondary"
          label={t('actions.changeStatus')}
          onPress={() => openOverlay(<StatusSheet value={status} onSelect={setStatus} />)}
        />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  dates: { marginTop: -6 },
});
