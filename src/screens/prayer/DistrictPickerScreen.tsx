import { useTranslation } from 'react-i18next';
import { listDistricts, listProvinces } from '../../content/regions';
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
  return (
    <StackScreen title={province.name[language]} subtitle={t('picker.chooseDistrict')} surface="deep">
      <RegionList data={listDistricts(province.code)} />
    </StackScreen>
  );
}
