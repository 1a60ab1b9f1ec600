import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYER_NAMES, type LayerName, toggleLayer } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLayers, settingsChanged } from '../../state/settings';
import { Chip } from '../../ui/Chip';
import { showToast } from '../../ui/toast';
import { TextSizeButtons } from './TextSizeButtons';

/** The layer toggles and A−/A+ of a reading page, for StackScreen's `toolbar`. */
export function ReadingToolbar() {
  const { t } = useTranslation('common');
  const dispatch = useAppDispatch();
  const layers = useAppSelector(selectLayers);

  function handleLayerPress(name: LayerName): void {
    const toggledLayers = toggleLayer(layers, name);
    if (toggledLayers) dispatch(settingsChanged({ layers: toggledLayers }));
    else showToast(t('layers.lastLayer'));
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.layers}>
        {LAYER_NAMES.map((name) => (
          <Chip
            key={name}
            compact
            label={t(`layers.${name}`)}
            selected={layers[name]}
            onPress={() => handleLayerPress(name)}
            style={styles.layer}
          />
        ))}
      </View>
      <TextSizeButtons setting="fontScale" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  layers: { flex: 1, maxWidth: 232, flexDirection: 'row', gap: 4 },
  layer: { flexGrow: 1 },
});
