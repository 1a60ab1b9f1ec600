import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Dhikr, listDhikrParagraphs } from '../../content/dhikr';
import { splitDhikrId } from '../../domain/counter/dhikrId';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { AccentCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { REF_TYPE_ICONS } from '../shared/DhikrSearchList';

// A recited text is never truncated, so a longer one is shown by its title alone.
const MAX_ARABIC_LENGTH = 70;

export function DhikrSummaryCard({ dhikr, children }: { dhikr: Dhikr; children?: ReactNode }) {
  const { language } = useFormat();
  const { palette } = useTheme();
  const { refType } = splitDhikrId(dhikr.dhikrId);
  const passages =
    refType === 'surah' ? [] : listDhikrParagraphs(dhikr.dhikrId).flatMap((paragraph) => paragraph.passages);
  const arabic = passages.map((passage) => passage.arabic).join(' ');
  const title = dhikr.title[language];
  return (
    <AccentCard style={styles.card}>
      {arabic !== '' && arabic.length <= MAX_ARABIC_LENGTH ? (
        <ArabicText passages={passages} centered />
      ) : (
        <Star size={64} stroke={palette.bead}>
          <Icon name={REF_TYPE_ICONS[refType]} size={26} />
        </Star>
      )}
      {title !== arabic && (
        <Text variant="title" centered>
          {title}
        </Text>
      )}
      {children}
    </AccentCard>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 4 } });
