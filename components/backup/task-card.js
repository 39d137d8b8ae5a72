import { StyleSheet } from 'react-native';
import Card from '../ui/card';
import ListRow from '../ui/list-row';

/** A card that describes one backup task above its controls. */
export default function TaskCard({ children, ...rowProps }) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 6 },
});
