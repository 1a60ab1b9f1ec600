import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { LAYER_NAMES, type LayerName, toggleLayer } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLayers, settingsChanged } from '../../state/settings';
import { Chip } from '../../ui/Chip';
import { showToast } from '../../ui/toast';

/** Toggles the Arabic, reading and meaning layers. The last visible layer cannot be hidden. */
export function LayerChips({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation('common');
  const dispatch = useAppDispatch();
  const layers = useAppSelector(selectLayers);

  function handleLayerPress(name: LayerName): void {
    const toggledLayers = toggleLayer(layers, name);
    if (toggledLayers) dispatch(settingsChanged({ layers: toggledLayers }));
    else showToast(t('layers.lastLayer'));
  }

  return (
    <View style={[styles.layers, style]}>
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
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row', gap: 4 },
  layer: { flexGrow: 1 },
});
