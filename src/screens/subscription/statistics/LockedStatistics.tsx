import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { AccentCard } from '../../../ui/Card';
import { DialogEmblem } from '../../../ui/DialogEmblem';
import { ScrollContent } from '../../../ui/ScrollContent';
import { StackScreen } from '../../../ui/StackScreen';
import { Text } from '../../../ui/Text';
import { BenefitList } from '../BenefitList';

export function LockedStatistics() {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  return (
    <StackScreen title={t('statistics.title')}>
      <ScrollContent>
        <AccentCard style={styles.card}>
          <DialogEmblem icon="chart-box-outline" />
          <Text role="heading" variant="title" maxScale={1.2} centered>
            {t('locked.title')}
          </Text>
          <BenefitList
            benefits={[
              { icon: 'poll', label: t('locked.months') },
              { icon: 'calendar-month-outline', label: t('locked.calendar') },
              { icon: 'brain', label: t('locked.memorisation') },
              { icon: 'image-outline', label: t('locked.summary') },
            ]}
          />
          <Button label={t('upgrade')} onPress={() => navigation.navigate('Paywall')} />
        </AccentCard>
        <Text variant="caption" tone="soft" centered>
          {t('locked.note')}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: 16, paddingTop: 28 } });
