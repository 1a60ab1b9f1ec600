import { useCallback, useEffect, useState } from 'react';
import { getJuzVerses, getVerses } from '../../../content/quran';
import type { VerseScope } from '../../../domain/quran/records';
import type { Verse, VerseKey } from '../../../domain/quran/types';
import { compareVerseKeys } from '../../../domain/quran/verseKey';
import { useAppStore } from '../../../state/hooks';
import { savePosition, selectResumePosition } from '../../../state/quran/positions';

/** FlashList passes other verses on its way to the initial one, which must not count as reading. */
const LOOKUP_END_DELAY_MS = 1000;

/** Each navigation gives a new request, also when it repeats the previous one. */
export interface ReaderRequest {
  scope: VerseScope;
  /** Without it, the reader resumes at the saved position. */
  verse?: VerseKey;
}

interface Position {
  /** The verse at the top of the viewport. */
  verse: Verse;
  finished: boolean;
  /** Increases whenever the list must scroll to `verse`. */
  jumpCount: number;
}

function findVerseOrFirst(verses: Verse[], key: VerseKey | undefined): Verse {
  const verse = verses.find((candidate) => key && compareVerseKeys(candidate, key) === 0) ?? verses[0];
  if (!verse) throw new RangeError('verses is empty.');
  return verse;
}

/**
 * The verses of a reader and its position among them. The scope must not change. The position is saved on
 * every change, except during a lookup: a linked verse, such as a search hit, that the user has not left.
 */
export function useReaderPosition(request: ReaderRequest) {
  const store = useAppStore();
  const { scope } = request;
  const [verses] = useState(() =>
    scope.kind === 'surah' ? getVerses(scope.number) : getJuzVerses(scope.number),
  );
  const [initialVerse] = useState(() =>
    findVerseOrFirst(verses, request.verse ?? selectResumePosition(store.getState(), scope)),
  );
  const [position, setPosition] = useState<Position>({ verse: initialVerse, finished: false, jumpCount: 0 });
  const [lookupVerse, setLookupVerse] = useState(initialVerse === verses[0] ? undefined : request.verse);

  /** Without `key`, jumps to the first verse. */
  const jumpToVerse = useCallback(
    (key?: VerseKey) =>
      setPosition(({ jumpCount }) => ({
        verse: findVerseOrFirst(verses, key),
        finished: false,
        jumpCount: jumpCount + 1,
      })),
    [verses],
  );

  const trackScroll = useCallback(
    (verse: Verse, finished: boolean) =>
      setPosition((previous) =>
        previous.verse === verse && previous.finished === finished
          ? previous
          : { ...previous, verse, finished },
      ),
    [],
  );

  const [appliedRequest, setAppliedRequest] = useState(request);
  if (request !== appliedRequest) {
    setAppliedRequest(request);
    setLookupVerse(request.verse);
    if (request.verse) jumpToVerse(request.verse);
  }

  const hasLeftLookupVerse = lookupVerse !== undefined && compareVerseKeys(lookupVerse, position.verse) !== 0;
  useEffect(() => {
    if (!hasLeftLookupVerse) return;
    const timeout = setTimeout(() => setLookupVerse(undefined), LOOKUP_END_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasLeftLookupVerse]);

  useEffect(() => {
    if (!lookupVerse) store.dispatch(savePosition(scope, position.verse, { finished: position.finished }));
  }, [store, scope, position, lookupVerse]);

  const { verse, jumpCount } = position;
  const isJustResumed = request.verse === undefined && verse === initialVerse && verse !== verses[0];
  return { verses, verse, jumpCount, isJustResumed, jumpToVerse, trackScroll };
}
