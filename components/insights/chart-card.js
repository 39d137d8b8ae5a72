import { StyleSheet, View } from 'react-native';
import Card from '../ui/card';
import Text from '../ui/text';
import OmissionNote from './omission-note';

/** `omission` is the props of an OmissionNote. `accessory` goes beside the title. */
export default function ChartCard({ title, accessory, omission, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" size={16} weight="semibold" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
      <OmissionNote {...omission} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
