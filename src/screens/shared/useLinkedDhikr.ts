import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Dhikr, findDhikr, resolveDhikrName } from '../../content/dhikr';
import { MAX_LABEL_LENGTH } from '../../domain/counter/dhikrId';
import { foldText } from '../../domain/text/normalize';
import { parseLinkId, parseLinkInteger } from '../routeTypes';

function findLinkedDhikr(refType: string, refId: string): Dhikr | undefined {
  const type = foldText(refType);
  if (type === 'free') return resolveDhikrName(refId);
  if (type === 'dua') return findDhikr(`dua:${parseLinkId(refId)}`);
  if (type === 'surah' || type === 'name') return findDhikr(`${type}:${parseLinkInteger(refId)}`);
  return undefined;
}

/** The dhikr that a link names, or the message that says why there is none. For `free`, `refId` is its name. */
export function useLinkedDhikr(refType: string, refId = ''): { dhikr?: Dhikr; errorMessage?: string } {
  const { t } = useTranslation('counter');
  const dhikr = useMemo(() => findLinkedDhikr(refType, refId), [refType, refId]);
  if (!dhikr) return { errorMessage: t('unknownText') };
  if (dhikr.label.length > MAX_LABEL_LENGTH)
    return { errorMessage: t('nameTooLong', { max: MAX_LABEL_LENGTH }) };
  return { dhikr };
}
