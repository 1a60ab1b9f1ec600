import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_SCOPES, type PlaceScope, preparePlaceSearch, searchPlaces } from '../../content/placeSearch';
import { listProvinces, listSuggestedCities } from '../../content/regions';
import { sortByName } from '../../domain/regions/sortByName';
import type { NamedRegion } from '../../domain/regions/types';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/context';
import { POSITION_FAILURES, type PositionFailure } from '../../services/location';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { StackScreen } from '../../ui/StackScreen';
import { StarNumber } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { useScrollToTopOnChange } from '../../ui/useScrollToTopOnChange';
import type { ScreenProps } from '../routes';
import { useLocateDevice } from '../shared/prayer/useLocateDevice';
import { PickerList, RegionList } from './RegionList';

export function RegionPickerScreen({ navigation, route: { params } }: ScreenProps<'RegionPicker'>) {
  const { t } = useTranslation('prayer');
  const { clock } = useServices();
  const [failure, setFailure] = useState(POSITION_FAILURES.find((name) => name === params?.failure));
  const [scope, setScope] = useState<PlaceScope>(() =>
    !failure && clock.getTimeZone() === 'Europe/Istanbul' ? 'turkey' : 'world',
  );
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const { isLocating, startLocating } = useLocateDevice((newFailure) => {
    if (!newFailure) return navigation.goBack();
    setFailure(newFailure);
    setScope('world');
    setTypedQuery('');
  });

  const locateButton = (
    <Button
      variant="secondary"
      icon="crosshairs-gps"
      label={t('picker.locate')}
      busy={isLocating}
      onPress={startLocating}
    />
  );
  const header = (
    <View style={styles.header}>
      {failure && <FailureBanner failure={failure} />}
      {locateButton}
      <ChipGroup
        label={t('picker.scope')}
        options={PLACE_SCOPES.map((value) => ({ value, label: t(`picker.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
    </View>
  );
  const browseList = scope === 'turkey' ? <ProvinceList header={header} /> : <CityList header={header} />;
  return (
    <StackScreen
      title={t('picker.title')}
      surface="deep"
      toolbar={
        <SearchField
          label={t('picker.search')}
          value={typedQuery}
          onChangeText={setTypedQuery}
          onFocus={preparePlaceSearch}
        />
      }
    >
      {query === '' ? browseList : <SearchResults query={query} scope={scope} emptyAction={locateButton} />}
    </StackScreen>
  );
}

function FailureBanner({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation('prayer');
  const { location } = useServices();
  return (
    <Banner isError icon="map-marker-off" message={t(`picker.failures.${failure}`)}>
      {failure === 'denied' && (
        <Button variant="plain" label={t('picker.openSettings')} onPress={location.openSettings} />
      )}
    </Banner>
  );
}

function ProvinceList({ header }: { header: ReactElement }) {
  const { language } = useFormat();
  const navigation = useNavigation();
  return (
    <PickerList
      data={sortByName(listProvinces(), language)}
      keyExtractor={({ code }) => code}
      ListHeaderComponent={header}
      renderItem={({ item: { code, name } }) => (
        <Row
          leading={<StarNumber value={Number(code)} />}
          title={name[language]}
          onPress={() => navigation.navigate('DistrictPicker', { province: Number(code) })}
        />
      )}
    />
  );
}

function CityList({ header }: { header: ReactElement }) {
  const { t } = useTranslation('prayer');
  return (
    <RegionList
      data={listSuggestedCities()}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text variant="caption" tone="soft" centered style={styles.hint}>
          {t('picker.searchHint')}
        </Text>
      }
    />
  );
}

function SearchResults({
  query,
  scope,
  emptyAction,
}: {
  query: string;
  scope: PlaceScope;
  emptyAction: ReactElement;
}) {
  const { t } = useTranslation('prayer');
  const regions = useMemo(() => searchPlaces(query, scope), [query, scope]);
  const listRef = useScrollToTopOnChange<NamedRegion>(query);
  return (
    <RegionList
      ref={listRef}
      data={regions}
      ListEmptyComponent={
        <EmptyState
          icon="map-search"
          title={t('picker.noResultsTitle')}
          message={t('picker.noResultsMessage')}
        >
          {emptyAction}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 12, paddingBottom: 8 },
  hint: { paddingTop: 12 },
});
