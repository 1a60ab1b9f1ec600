import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { ListAd } from '../shared/ListAd';
import { type Credit, listCreditGroups } from './credits';

export function CreditList() {
  const { t } = useTranslation('duas');
  return (
    <ScrollContent testID="credits">
      {listCreditGroups().map(({ id, icon, credits }) => (
        <ListCard key={id}>
          <View style={styles.header}>
            <IconTile name={icon} />
            <Text role="heading" variant="title" size={17} tone="action" style={styles.title}>
              {t(`sources.creditGroups.${id}`)}
            </Text>
          </View>
          {credits.map((credit) => (
            <CreditItem key={credit.id} credit={credit} />
          ))}
        </ListCard>
      ))}
      <ListAd />
    </ScrollContent>
  );
}

function CreditItem({ credit: { id, notice, links } }: { credit: Credit }) {
  const { t } = useTranslation('duas');

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('sources.linkFailed', { url })));
  }

  return (
    <View style={styles.credit}>
      <Text variant="heading" maxScale={1.5}>
        {t(`sources.credits.${id}.title`)}
      </Text>
      <Text size={13.5} maxScale={1.5}>
        {t(`sources.credits.${id}.description`)}
      </Text>
      {notice !== undefined && (
        <Text variant="caption" maxScale={1.5} tone="soft" direction="ltr" accessibilityLanguage="en">
          {notice}
        </Text>
      )}
      {links && (
        <View style={styles.links}>
          {links.map(({ label, url }) => (
            <Button
              key={url}
              role="link"
              variant="plain"
              icon="open-in-new"
              label={label}
              onPress={() => openLink(url)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  title: { flex: 1 },
  credit: { gap: 4, paddingVertical: 12 },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginBottom: -8 },
});
