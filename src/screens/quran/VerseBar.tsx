import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MeaningEdition, Verse } from '../../domain/quran/types';
import { formatVerseKey } from '../../domain/quran/verseKey';
import { formatShareableText } from '../../domain/shareableText';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/context';
import { useAppSelector } from '../../state/hooks';
import { selectLayers } from '../../state/settings';
import { Text } from '../../ui/Text';
import { SurfaceContext, useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { ShareDialog } from '../shared/sharing/ShareDialog';
import { BookmarkButton } from './BookmarkButton';
import { EditionDialog } from './EditionChoice';
import { createShareableVerse } from './shareableVerse';
import { VerseButton } from './VerseButton';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

interface VerseBarProps {
  verse: Verse;
  /** The edition of the meaning shown above the bar, if one is shown. */
  edition?: MeaningEdition;
}

export function VerseBar({ verse, edition }: VerseBarProps) {
  const { t } = useTranslation('quran');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { palette, scheme } = useTheme();
  const { sharing } = useServices();
  const settings = useAppSelector((state) => state.settings);
  const [dialog, setDialog] = useState<'share' | 'edition' | null>(null);
  const closeDialog = () => setDialog(null);

  /** Copies the layers that the reader shows. */
  async function copyVerse(): Promise<void> {
    const text = formatShareableText(createShareableVerse(verse, settings), selectLayers({ settings }));
    try {
      await sharing.copyText(text);
      showToast(t('verse.copied'));
    } catch {
      showToast(t('verse.copyFailed'));
    }
  }

  return (
    <SurfaceContext value="accent">
      <LinearGradient
        colors={[scheme === 'light' ? palette.deep : palette.header, palette.dialog]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.bar}
      >
        <View style={[styles.number, { backgroundColor: palette.onAccent }]}>
          <Text variant="label" size={12} maxScale={1.15} tone="onAction" centered>
            {formatNumber(verse.ayah)}
          </Text>
        </View>
        <View style={styles.spacer}>
          {edition && (
            <Touchable
              testID="verse-edition"
              aria-label={t('meaningCredit', { edition: t(`editions.${edition}`) })}
              onPress={() => setDialog('edition')}
              style={styles.edition}
            >
              <Text variant="caption" size={12} maxScale={1} tone="soft" numberOfLines={1}>
                {t(`shortEditions.${edition}`)}
              </Text>
            </Touchable>
          )}
        </View>
        <VerseButton
          icon="brain"
          label={t('verse.memorise')}
          onPress={() =>
            navigation.navigate('MemorisationAdd', { source: 'ashir', ref: formatVerseKey(verse) })
          }
        />
        <VerseButton icon="content-copy" label={t('verse.copy')} onPress={() => void copyVerse()} />
        <VerseButton icon="share-variant" label={t('verse.share')} onPress={() => setDialog('share')} />
        <BookmarkButton verse={verse} />
      </LinearGradient>
      {dialog === 'share' && (
        <ShareDialog text={createShareableVerse(verse, settings)} onClose={closeDialog} />
      )}
      {dialog === 'edition' && <EditionDialog onClose={closeDialog} />}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: 8, borderRadius: RADIUS.chip },
  number: {
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
  spacer: { flex: 1, alignItems: 'flex-start' },
  edition: { justifyContent: 'center', maxWidth: '100%', paddingStart: 8 },
});
