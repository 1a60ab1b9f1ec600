import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';

/** For a link that matches no content. `message` names the cause where the screen knows it. */
export function NotFoundScreen({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <StackScreen title={t('appName')}>
      <ScrollContent>
        <EmptyState
          icon="link-variant-off"
          title={title ?? t('notFound.title')}
          message={message ?? t('notFound.message')}
        >
          <Button
            label={t('notFound.goHome')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))}
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
