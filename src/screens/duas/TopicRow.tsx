import { useFormat } from '../../i18n/useFormat';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import type { Topic } from './useTopics';

// Above this system text size, the title needs the whole row.
const MAX_CALLIGRAPHY_FONT_SCALE = 1.3;

export function TopicRow({ topic }: { topic: Topic }) {
  const { language } = useFormat();
  const { fontScale } = useTheme();
  const showsCalligraphy =
    topic.calligraphy !== undefined && language === 'tr' && fontScale <= MAX_CALLIGRAPHY_FONT_SCALE;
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
