import { createVolumeKeys } from '../volumeKeys';

export const volumeKeys = createVolumeKeys(() => () => {});
