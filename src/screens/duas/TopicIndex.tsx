import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../domain/collections';
import { DividedList } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { listStyles } from '../../ui/listLayout';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { ListAd } from '../shared/ListAd';
import { GroupHeading } from './GroupHeading';
import { TopicRow } from './TopicRow';
import { type Topic, useTopics } from './useTopics';

const ARCH_RADIUS = 56;

export const TopicIndex = memo(function TopicIndex() {
  const { t } = useTranslation('duas');
  const topicsByGroup = groupBy(useTopics(), ({ group }) => group);
  return (
    <ScrollContent
      testID="dua-topics"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listStyles.content}
    >
      <View style={styles.sequences}>
        {topicsByGroup.get('sequence')?.map((topic) => (
          <SequenceTile key={topic.id} topic={topic} />
        ))}
      </View>
      <DividedList>
        {topicsByGroup.get('collection')?.map((topic) => (
          <TopicRow key={topic.id} topic={topic} />
        ))}
      </DividedList>
      <GroupHeading title={t('dailyLife')} />
      <View style={styles.grid}>
        {topicsByGroup.get('dailyLife')?.map((topic) => (
          <DailyLifeTile key={topic.id} topic={topic} />
        ))}
      </View>
      <ListAd />
    </ScrollContent>
  );
});

function SequenceTile({ topic }: { topic: Topic }) {
  const colors = useColors();
  return (
    <Touchable onPress={topic.openScreen} style={[styles.sequenceTile, { backgroundColor: colors.tint }]}>
      <View style={[styles.sequenceFrame, { borderColor: colors.divider }]}>
        <Icon name={topic.icon} size={30} color={colors.mark} />
        <Text variant="heading" size={14} maxScale={1.1} centered style={styles.sequenceTitle}>
          {topic.title}
        </Text>
        <Text variant="caption" tone="soft" maxScale={1.1} centered>
          {topic.subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

function DailyLifeTile({ topic }: { topic: Topic }) {
  const colors = useColors();
  return (
    <Touchable onPress={topic.openScreen} style={[styles.dailyLifeTile, { backgroundColor: colors.tint }]}>
      <Icon name={topic.icon} size={26} color={colors.mark} />
      <View>
        <Text variant="heading" size={14} maxScale={1.25}>
          {topic.title}
        </Text>
        <Text variant="caption" tone="soft" maxScale={1.25}>
          {topic.subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sequences: { flexDirection: 'row', gap: 8 },
  sequenceTile: {
    flex: 1,
    padding: 4,
    borderRadius: RADIUS.chip,
    borderTopLeftRadius: ARCH_RADIUS,
    borderTopRightRadius: ARCH_RADIUS,
  },
  sequenceFrame: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 16,
    paddingBottom: 8,
    borderWidth: 1,
    borderRadius: RADIUS.chip - 4,
    borderTopLeftRadius: ARCH_RADIUS - 4,
    borderTopRightRadius: ARCH_RADIUS - 4,
  },
  sequenceTitle: { flexGrow: 1, maxWidth: 76, marginTop: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  dailyLifeTile: { flexGrow: 1, flexBasis: '45%', gap: 8, padding: 12, borderRadius: RADIUS.chip },
});
