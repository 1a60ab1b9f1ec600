import { useFormat } from '../../i18n/useFormat';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useIsNarrowLayout } from '../../ui/windowLayout';
import type { Topic } from './useTopics';

export function TopicRow({ topic }: { topic: Topic }) {
  const { language } = useFormat();
  const isNarrow = useIsNarrowLayout();
  const showsCalligraphy = topic.calligraphy !== undefined && language === 'tr' && !isNarrow;
  return (
    <Row
      title={topic.title}
      subtitle={topic.subtitle}
      leading={
        <Star size={44}>
          <Icon name={topic.icon} size={19} />
        </Star>
      }
      trailing={
        showsCalligraphy ? (
          <Text aria-hidden variant="calligraphy" maxScale={1} direction="rtl">
            {topic.calligraphy}
          </Text>
        ) : undefined
      }
      onPress={topic.openScreen}
    />
  );
}
