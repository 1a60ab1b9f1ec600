import { METHOD_IDS, type AsrRule, type MethodId } from './types';

// Country lists are space-separated ISO 3166-1 alpha-2 codes.
const EUROPE =
  'AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE LI LT LU LV MC ' +
  'MD ME MK MT NL NO PL PT RO RS RU SE SI SJ SK SM UA VA XK';
const COUNTRIES_BY_METHOD: Partial<Record<MethodId, string>> = {
  diyanet: `TR ${EUROPE}`,
  ummAlQura: 'SA YE',
  egyptian: 'EG LB LY SD SS SY',
  karachi: 'AF BD IN PK',
  northAmerica: 'CA US',
  dubai: 'AE',
  kuwait: 'KW',
  qatar: 'QA',
  singapore: 'BN ID MY SG',
  tehran: 'IR',
};
/** Turkey is absent because Diyanet's calendars print the standard asr. */
const HANAFI_ASR_COUNTRIES = 'AF BD IN KG KZ PK TJ TM UZ';

export function getDefaultMethod(country: string): MethodId {
  const method = METHOD_IDS.find((id) => COUNTRIES_BY_METHOD[id]?.split(' ').includes(country));
  return method ?? 'muslimWorldLeague';
}

export function getDefaultAsr(country: string): AsrRule {
  return HANAFI_ASR_COUNTRIES.split(' ').includes(country) ? 'hanafi' : 'standard';
}
