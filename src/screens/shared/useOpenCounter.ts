import { useNavigation } from '@react-navigation/native';
import type { CountableDhikr } from '../../domain/counter/dhikrId';
import { prepareCounter } from '../../state/counter/prepareCounter';
import { useAppDispatch } from '../../state/hooks';
import { getCounterParams } from '../counter/routes';

/** Opens a dhikr's counter ready to count: an unfinished run resumes, and a completed one starts again. */
export function useOpenCounter() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async function openCounter(dhikr: CountableDhikr, target?: number): Promise<void> {
    // The counter screen shows a failed read and offers a retry.
    await dispatch(prepareCounter(dhikr, { hasChosenTarget: target !== undefined })).catch(console.warn);
    navigation.navigate('Counter', getCounterParams(dhikr, target));
  };
}
