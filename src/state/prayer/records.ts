import type { RegionRecord } from '../../domain/regions/regionRecord';
import { createRecordSlice } from '../recordSlice';

export const regions = createRecordSlice<'regions', RegionRecord>('regions');
