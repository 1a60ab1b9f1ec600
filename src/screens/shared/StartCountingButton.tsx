import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

/** The next step from an empty report or history. */
export function StartCountingButton() {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  return (
    <Button
      icon="beads"
      label={t('report.startCounting')}
      onPress={() =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dhikr', params: { section: 'counters' } }))
      }
    />
  );
}
