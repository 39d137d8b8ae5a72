import { StyleSheet, View } from 'react-native';
import Text from './text';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" weight="semibold" color="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 2 },
});
