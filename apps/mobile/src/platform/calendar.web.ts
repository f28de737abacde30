import type * as Phone from './calendar';
import { saveFile } from './files';

export const addToCalendar: typeof Phone.addToCalendar = ({ start, file }) =>
  saveFile({ name: `clubmatch-${start.slice(0, 10)}.ics`, mimeType: 'text/calendar', text: file });
