import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Grade } from '../../domain/duas/narration';
import type { LocalizedText } from '../../domain/language';
import { useFormat } from '../../i18n/useFormat';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';

/** A narration's source with its grade. A weak grade is outlined instead of filled. */
export function NarrationCitation({ citation, grade }: { citation: LocalizedText; grade: Grade }) {
  const { t } = useTranslation('quran');
  const { language } = useFormat();
  const colors = useColors();
  const isWeak = grade === 'weak';
  const badgeColors = isWeak
    ? { borderColor: colors.mark }
    : { borderColor: 'transparent', backgroundColor: colors.tint };
  return (
    <View style={styles.row}>
      <View style={[styles.badge, badgeColors]}>
        <Text variant="label" size={12} maxScale={1.3} tone={isWeak ? 'mark' : 'onTint'}>
          {t(`grades.${grade}`)}
        </Text>
      </View>
      <Text variant="caption" tone="soft" style={styles.citation}>
        {citation[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderWidth: 1, borderRadius: RADIUS.pill },
  citation: { flex: 1 },
});
