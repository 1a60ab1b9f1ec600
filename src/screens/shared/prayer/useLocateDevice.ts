import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PositionFailure } from '../../../services/location';
import { useAppDispatch } from '../../../state/hooks';
import { locateDevice } from '../../../state/prayer/regionActions';

/** `onFinish` is not called if the user has left the screen by then. */
export function useLocateDevice(onFinish: (failure: PositionFailure | null) => void) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isLocating, setLocating] = useState(false);

  async function startLocating(): Promise<void> {
    setLocating(true);
    const failure = await dispatch(locateDevice());
    setLocating(false);
    if (navigation.isFocused()) onFinish(failure);
  }

  return { isLocating, startLocating };
}
