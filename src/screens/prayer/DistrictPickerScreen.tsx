import { useTranslation } from 'react-i18next';
import { listDistricts, listProvinces } from '../../content/regions';
import { sortByName } from '../../domain/regions/sortByName';
import { useFormat } from '../../i18n/useFormat';
import { StackScreen } from '../../ui/StackScreen';
import type { ScreenProps } from '../routes';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { RegionList } from './RegionList';

export function DistrictPickerScreen({ route: { params } }: ScreenProps<'DistrictPicker'>) {
  const { t } = useTranslation('prayer');
  const { language } = useFormat();
  const province = listProvinces().find(({ code }) => Number(code) === params.province);
  if (!province) return <NotFoundScreen message={t('picker.unknownProvince')} />;
  // The province centre comes first in both languages.
  const regions = listDistricts(province.code);
  return (
    <StackScreen title={province.name[language]} subtitle={t('picker.chooseDistrict')} surface="deep">
      <RegionList
        hidesParentName
        data={[...regions.slice(0, 1), ...sortByName(regions.slice(1), language)]}
      />
    </StackScreen>
  );
}
