import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getJawshanInfo } from '../../../content/jawshan';
import { getFirstChapter, JAWSHAN_PAGE_COUNT } from '../../../domain/jawshan/pages';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Ornament } from '../../../ui/Ornament';
import { Text } from '../../../ui/Text';
import { useJawshanLabels } from './useJawshanLabels';

export function PageFooter({ pageNumber, onJump }: { pageNumber: number; onJump(chapter: number): void }) {
  const { t } = useTranslation('duas');
  const { language } = useFormat();
  const { formatPage } = useJawshanLabels();
  return (
    <View style={styles.footer}>
      <Ornament />
      {pageNumber === JAWSHAN_PAGE_COUNT ? (
        <>
          <Text variant="title" centered>
            {t('jawshan.finished')}
          </Text>
          <Button icon="restart" label={t('jawshan.restart')} onPress={() => onJump(1)} />
        </>
      ) : (
        <Button
          icon="arrow-right"
          label={t('jawshan.nextPage', { page: formatPage(pageNumber + 1) })}
          onPress={() => onJump(getFirstChapter(pageNumber + 1))}
        />
      )}
      <Text variant="caption" tone="soft" maxScale={1.4} centered>
        {getJawshanInfo().source[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 16, paddingVertical: 24 } });
