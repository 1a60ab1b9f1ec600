import { VolumeManager } from 'react-native-volume-manager';
import { createVolumeKeys } from '../volumeKeys';
import { createVolumeLevelCapture } from './volumeLevelCapture';

export const volumeKeys = createVolumeKeys(createVolumeLevelCapture(VolumeManager));
