/** Model-translated names by "<country code>/<GeoNames name>". A key matches regardless of diacritics. */
export type CityNames = Record<string, [turkishName: string, arabicName: string, searchAlias?: string]>;
