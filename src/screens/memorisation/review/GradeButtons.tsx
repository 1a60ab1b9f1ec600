import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNextInterval, type Grade, GRADES, type Schedule } from '../../../domain/memorisation/schedule';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

export function GradeButtons({ schedule, onGrade }: { schedule: Schedule; onGrade(grade: Grade): void }) {
  const { t } = useTranslation('memorisation');
  const colors = useColors();
  return (
    <View style={styles.buttons}>
      {GRADES.map((grade) => {
        const isPrimary = grade === 'good';
        const intervalDays = getNextInterval(schedule, grade);
        return (
          <Touchable
            key={grade}
            testID={`grade-${grade}`}
            onPress={() => onGrade(grade)}
            style={[styles.button, { backgroundColor: isPrimary ? colors.action : colors.tint }]}
          >
            <Text variant="heading" maxScale={1.3} tone={isPrimary ? 'onAction' : 'text'} centered>
              {t(`grades.${grade}`)}
            </Text>
            <Text variant="caption" maxScale={1.3} tone={isPrimary ? 'onAction' : 'soft'} centered>
              {intervalDays === 1 ? t('tomorrow') : t('dayCount', { count: intervalDays })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, justifyContent: 'center', minHeight: 60, padding: 4, borderRadius: RADIUS.card },
});
