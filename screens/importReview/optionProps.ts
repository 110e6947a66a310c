import type { ImportedFile, ImportOptions } from '@/lib/import/importTypes';

/** The props of a group that changes how the file is read. */
export interface OptionProps {
  result: ImportedFile;
  options: ImportOptions;
  onChangeOptions(changedOptions: ImportOptions): void;
}
