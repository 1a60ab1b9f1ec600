import { useCallback, useEffect, useState } from 'react';
import { getJuzVerses, getVerses } from '../../../content/quran';
import type { VerseScope } from '../../../domain/quran/records';
import type { Verse, VerseKey } from '../../../domain/quran/types';
import { compareVerseKeys } from '../../../domain/quran/verseKey';
import { useAppStore } from '../../../state/hooks';
import { savePosition, selectResumePosition } from '../../../state/quran/positions';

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
  /** True at a linked verse, such as the daily verse or a search hit, until the user reads on. */
  isLookup: boolean;
}

function findVerseOrFirst(verses: Verse[], key: VerseKey | undefined): Verse {
  const verse = verses.find((candidate) => key && compareVerseKeys(candidate, key) === 0) ?? verses[0];
  if (!verse) throw new RangeError('verses is empty.');
  return verse;
}

/** The verses of a reader and its position among them, which is saved unless it is a lookup. The scope must not change. */
export function useReaderPosition(request: ReaderRequest) {
  const store = useAppStore();
  const { scope } = request;
  const [verses] = useState(() =>
    scope.kind === 'surah' ? getVerses(scope.number) : getJuzVerses(scope.number),
  );
  const [initialVerse] = useState(() =>
    findVerseOrFirst(verses, request.verse ?? selectResumePosition(store.getState(), scope)),
  );
  const [position, setPosition] = useState<Position>({
    verse: initialVerse,
    finished: false,
    jumpCount: 0,
    isLookup: request.verse !== undefined && initialVerse !== verses[0],
  });

  /** Without `key`, jumps to the first verse. */
  const jumpToVerse = useCallback(
    (key?: VerseKey, { isLookup = false } = {}) =>
      setPosition(({ jumpCount }) => ({
        verse: findVerseOrFirst(verses, key),
        finished: false,
        jumpCount: jumpCount + 1,
        isLookup,
      })),
    [verses],
  );

  const trackScroll = useCallback(
    (verse: Verse, finished: boolean) =>
      setPosition((previous) =>
        previous.verse === verse && previous.finished === finished
          ? previous
          : { ...previous, verse, finished, isLookup: previous.isLookup && previous.verse === verse },
      ),
    [],
  );

  const [appliedRequest, setAppliedRequest] = useState(request);
  if (request !== appliedRequest) {
    setAppliedRequest(request);
    if (request.verse) jumpToVerse(request.verse, { isLookup: true });
  }

  useEffect(() => {
    if (position.isLookup) return;
    store.dispatch(savePosition(scope, position.verse, { finished: position.finished }));
  }, [store, scope, position]);

  const { verse, jumpCount } = position;
  const isJustResumed = request.verse === undefined && verse === initialVerse && verse !== verses[0];
  return { verses, verse, jumpCount, isJustResumed, jumpToVerse, trackScroll };
}
