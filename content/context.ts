export type PinnedFileName = 'elmalili.json' | 'jawshan-chapters.txt' | 'jawshan-closing.sql' | 'adhan.ogg';

/** What the content build passes to each builder. Paths are relative to the output directory. */
export interface BuildContext {
  /** The checksum-verified file, or null if it could not be obtained. */
  getPinnedFile(name: PinnedFileName): Buffer | null;
  writeFile(path: string, data: string | Uint8Array): void;
  writeJson(path: string, data: unknown): void;
}

export type Builder = (context: BuildContext) => void | Promise<void>;
