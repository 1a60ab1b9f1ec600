import { StyleSheet, View } from 'react-native';
import { LayerChips } from './LayerChips';
import { TextSizeButtons } from './TextSizeButtons';

/** The layer toggles and A−/A+ of a reading page, for StackScreen's `toolbar`. */
export function ReadingToolbar() {
  return (
    <View style={styles.toolbar}>
      <LayerChips style={styles.layers} />
      <TextSizeButtons setting="fontScale" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  layers: { flex: 1, maxWidth: 232 },
});
