import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDailyHadith } from '../../content/dailyHadith';
import { getDailyVerse } from '../../content/dailyVerse';
import type { IsoDate } from '../../domain/dates';
import type { ShareableText } from '../../domain/shareableText';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectLayers } from '../../state/settings';
import { ArabicText } from '../../ui/ArabicText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { NarrationCitation } from '../shared/NarrationCitation';
import { ShareDialog } from '../shared/sharing/ShareDialog';
import { useToday } from '../shared/useNow';

/** The verse and the hadith of the day. */
export function DailyCards() {
  const today = useToday();
  return (
    <>
      <VerseCard date={today} />
      <HadithCard date={today} />
    </>
  );
}

const VerseCard = memo(function VerseCard({ date }: { date: IsoDate }) {
  const { t } = useTranslation(['prayer', 'quran']);
  const { language } = useFormat();
  const navigation = useNavigation();
  const preferredEdition = useAppSelector((state) => state.settings.meaningEdition);
  const { surah, ayah, arabic, meaning, edition, reference } = getDailyVerse(date, preferredEdition);
  const text = {
    title: t('home.verse.title'),
    passages: [{ arabic, ayah }],
    meaning,
    source: reference[language],
    meaningCredit: t('quran:meaningCredit', { edition: t(`quran:editions.${edition}`) }),
  };
  const link = (
    <Touchable role="link" onPress={() => navigation.navigate('Surah', { surah, ayah })} style={styles.link}>
      <Text variant="caption" tone="soft" maxScale={1.4}>
        {text.source}
      </Text>
    </Touchable>
  );
  return <DailyCard testID="daily-verse" text={text} shareLabel={t('home.verse.share')} link={link} />;
});

const HadithCard = memo(function HadithCard({ date }: { date: IsoDate }) {
  const { t } = useTranslation(['prayer', 'quran']);
  const { language } = useFormat();
  const { arabic, meaning, citation, narration } = getDailyHadith(date);
  const text = {
    title: t('home.hadith.title'),
    passages: [{ arabic }],
    meaning,
    source: citation[language],
    meaningCredit: t('quran:meaningCredit', { edition: t('quran:editions.vird') }),
  };
  return (
    <DailyCard
      testID="daily-hadith"
      text={text}
      shareLabel={t('home.hadith.share')}
      footer={<NarrationCitation citation={citation} grade={narration.grade} />}
    />
  );
});

interface DailyCardProps {
  text: ShareableText;
  shareLabel: string;
  /** Drawn beside the title. */
  link?: ReactNode;
  footer?: ReactNode;
  testID: string;
}

function DailyCard({ text, shareLabel, link, footer, testID }: DailyCardProps) {
  const { language } = useFormat();
  const isMeaningLayerOn = useAppSelector((state) => selectLayers(state).meaning);
  const [isSharing, setSharing] = useState(false);
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="label" size={12.5} tone="action" style={styles.title}>
            {text.title}
          </Text>
          {link}
        </View>
        <Button iconOnly icon="share-variant" label={shareLabel} onPress={() => setSharing(true)} />
      </View>
      <ArabicText passages={text.passages} size={24} centered />
      {(language === 'tr' || isMeaningLayerOn) && (
        <View style={styles.meaning}>
          <Text size={14.5} maxScale={1.7} direction="ltr" accessibilityLanguage="tr" centered>
            {text.meaning}
          </Text>
          <Text variant="caption" size={11.5} tone="soft" centered>
            {text.meaningCredit}
          </Text>
        </View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {isSharing && <ShareDialog text={text} onClose={() => setSharing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -12 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1, paddingVertical: 12 },
  link: { justifyContent: 'center', maxWidth: '100%' },
  meaning: { gap: 4 },
  footer: { marginTop: 12 },
});
