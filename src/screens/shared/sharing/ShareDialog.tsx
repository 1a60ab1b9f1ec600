import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYER_NAMES, type Layers, toggleLayer } from '../../../domain/settings';
import { formatShareableText, type ShareableText } from '../../../domain/shareableText';
import { ErrorBanner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { RADIUS } from '../../../ui/theme/tokens';
import { SharePicture } from './SharePicture';
import { useShareSheet } from './useShareSheet';

/** Shares `text` as plain text or as the previewed picture, with the layers that the user picks. */
export function ShareDialog({ text, onClose }: { text: ShareableText; onClose(): void }) {
  const { t, i18n } = useTranslation(['quran', 'common']);
  const { status, pictureRef, shareText, sharePicture } = useShareSheet(onClose);
  const hasArabic = text.passages.length > 0;
  const layerNames = LAYER_NAMES.filter((name) => (name === 'arabic' ? hasArabic : text[name]));
  const [layers, setLayers] = useState<Layers>({
    arabic: hasArabic,
    reading: false,
    meaning: text.meaning !== '' && (i18n.language === 'tr' || !hasArabic),
  });

  return (
    <Dialog
      title={t('share.title')}
      onClose={onClose}
      actions={[
        <Button
          key="text"
          variant="secondary"
          icon="text"
          label={t('share.asText')}
          disabled={status === 'sharing'}
          onPress={() => shareText(formatShareableText(text, layers))}
        />,
        <Button
          key="picture"
          icon="image-outline"
          label={t('share.asPicture')}
          disabled={status === 'sharing'}
          onPress={sharePicture}
        />,
      ]}
      footer={
        <View style={styles.footer}>
          {status === 'failed' && <ErrorBanner message={t('share.failed')} />}
          <Button variant="plain" label={t('common:close')} onPress={onClose} />
        </View>
      }
    >
      <View style={styles.layers}>
        {layerNames.map((name) => (
          <Chip
            key={name}
            compact
            label={t(`common:layers.${name}`)}
            selected={layers[name]}
            onPress={() => setLayers(toggleLayer(layers, name) ?? layers)}
            style={styles.layer}
          />
        ))}
      </View>
      <View style={styles.preview}>
        <SharePicture ref={pictureRef} text={text} layers={layers} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row', gap: 4 },
  layer: { flexGrow: 1 },
  preview: { borderRadius: RADIUS.chip, overflow: 'hidden' },
  footer: { marginTop: 8, marginBottom: -12 },
});
