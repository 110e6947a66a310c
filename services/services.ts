import type { ColorSchemeSource } from './colorScheme/colorSchemeSource';
import type { ListRepository } from './database/listRepository';
import type { DatePicker } from './datePicker/datePicker';
import type { Haptics } from './haptics/haptics';
import type { LinkOpener } from './links/linkOpener';
import type { LocaleSource } from './locale/localeSource';

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export interface Services {
  repository: ListRepository;
  getNow(): Date;
  createId(): string;
  colorScheme: ColorSchemeSource;
  datePicker: DatePicker;
  haptics: Haptics;
  links: LinkOpener;
  locale: LocaleSource;
}
