import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isTimeZoneSupported } from '../../domain/prayer/timeZone';
import type { NamedRegion } from '../../domain/regions/types';
import { useFormat } from '../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setListedRegion } from '../../state/prayer/regionActions';
import { selectRegion } from '../../state/prayer/selectors';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useColors } from '../../ui/theme/context';
import { showToast } from '../../ui/toast';

const PICKER_ROUTE_NAMES = ['RegionPicker', 'DistrictPicker'];

type PickerListProps<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

/** The list layout that the pickers share. */
export function PickerList<T>(listProps: PickerListProps<T>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={Divider}
      {...listProps}
    />
  );
}

interface RegionListProps extends Omit<PickerListProps<NamedRegion>, 'renderItem'> {
  /** Set it where the screen's title already names the province. */
  hidesParentName?: boolean;
}

function isProvinceCenter(region: NamedRegion): boolean {
  return region.province === region.name.tr;
}

/** Pressing a row saves its region and closes the pickers. */
export function RegionList({ hidesParentName, ...listProps }: RegionListProps) {
  const { t } = useTranslation('prayer');
  const { language, joinDetails } = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectRegion)?.id;

  function pickRegion(region: NamedRegion): void {
    if (!isTimeZoneSupported(region.tz)) return showToast(t('picker.unsupportedTimeZone'));
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    dispatch(setListedRegion(region));
    const pickerRoutes = navigation
      .getState()
      ?.routes.filter(({ name }) => PICKER_ROUTE_NAMES.includes(name));
    navigation.dispatch(StackActions.pop(pickerRoutes?.length));
  }

  return (
    <PickerList
      {...listProps}
      keyExtractor={({ id }) => id}
      renderItem={({ item: region }) => (
        <Row
          testID="region-row"
          icon={
            region.kind === 'city' || isProvinceCenter(region) ? 'city-variant-outline' : 'map-marker-outline'
          }
          title={region.name[language]}
          subtitle={joinDetails(
            isProvinceCenter(region)
              ? t('picker.provinceCentre')
              : !hidesParentName && region.parentName[language],
            region.usesProvinceCalendar && t('picker.provinceCalendar'),
            region.id === selectedId && t('picker.selected'),
          )}
          trailing={region.id === selectedId && <Icon name="check-circle" color={colors.mark} />}
          onPress={() => pickRegion(region)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 } });
