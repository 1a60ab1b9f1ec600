import { type NativeModule, requireNativeModule } from 'expo';
import { createVolumeKeys } from '../volumeKeys';

type VolumeKeysModule = InstanceType<typeof NativeModule<{ onPress(): void }>>;

/** Android: key events from modules/volume-keys. iOS has no such events; see volumeKeys.ios.ts. */
export const volumeKeys = createVolumeKeys((onPress) => {
  const subscription = requireNativeModule<VolumeKeysModule>('VolumeKeys').addListener('onPress', onPress);
  return () => subscription.remove();
});
