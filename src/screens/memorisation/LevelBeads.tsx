import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getNextLevel,
  GOOD_GRADES_PER_LEVEL,
  LEVELS,
  MAX_LEVEL,
  type Schedule,
} from '../../domain/memorisation/schedule';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors, useTheme } from '../../ui/theme/context';

/** For an accent surface: one bead for each Good grade, and a star for each level. */
export function LevelBeads({ schedule: { level, goodStreak } }: { schedule: Schedule }) {
  const { t } = useTranslation('memorisation');
  const { bead } = useTheme().palette;
  const { divider } = useColors();
  const earnedCount = level * GOOD_GRADES_PER_LEVEL + goodStreak;
  const getColor = (gradeCount: number) => (gradeCount <= earnedCount ? bead : divider);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.beads}>
        {LEVELS.slice(1).map((starLevel) => {
          const gradeCount = starLevel * GOOD_GRADES_PER_LEVEL;
          return (
            <Fragment key={starLevel}>
              <View style={[styles.bead, { backgroundColor: getColor(gradeCount - 2) }]} />
              <View style={[styles.bead, { backgroundColor: getColor(gradeCount - 1) }]} />
              <Star size={28} stroke={bead} fill={getColor(gradeCount)} />
            </Fragment>
          );
        })}
      </View>
      <Text variant="caption" tone="soft" maxScale={1.3} centered>
        {level === MAX_LEVEL
          ? t('lastLevel')
          : t('untilNextLevel', {
              count: GOOD_GRADES_PER_LEVEL - goodStreak,
              level: t(`levels.level${getNextLevel(level)}`),
            })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  beads: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  bead: { width: 12, height: 12, borderRadius: 6 },
});
