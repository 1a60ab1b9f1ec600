import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../../services/context';

/** Keeps the display on while this screen is in front. */
export function useKeepAwake(): void {
  useFocusEffect(useServices().device.keepAwake);
}
