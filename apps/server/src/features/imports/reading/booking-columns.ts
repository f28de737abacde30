import { BOOKING_FIELDS, type BookingField } from '@clubmatch/domain/imports';
import { only, words, type Vocabulary } from './columns';
import { readEitherWay, splitTimeRange } from './spelled-time';

// A workbook's dates come with 00:00, and a bare 2 is more likely a court than an hour.
const isTime = (value: string) =>
  !/^\d+$/.test(value) && Boolean(readEitherWay(value)?.minutes ?? splitTimeRange(value));
const isDate = (value: string) => !isTime(value) && readEitherWay(value)?.date !== undefined;
const isText = (value: string) => /\p{L}/u.test(value) && !isTime(value) && !isDate(value);

const START = /start|begin|van|from/;
const END = /^end|eind|tot|tm$|until|^to/;

export const BOOKING_VOCABULARY: Vocabulary<BookingField> = {
  fields: BOOKING_FIELDS,
  signs: {
    court: {
      titles: words(`
        court courtname baan baannaam naambaan baannummer baannr courtnumber courtno banen courts
        veld terrein resourcename resource locatiecode locatie location ruimte courtid`),
      hint: { title: /baan|court/, fits: isText },
    },
    start: {
      titles: words(`
        starttime starttijd begintijd tijdvanaf tijdvan vanaftijd vantijd timefrom fromtime
        aanvangstijd beginuur startuur startsat startat startdatetime start begin aanvang van vanaf
        from tijd time tijdstip tijdslot timeslot`),
      hint: { title: START, fits: isTime },
    },
    end: {
      titles: words(`
        endtime eindtijd tijdtm tijdtot tottijd tmtijd timeto totime einduur endsat endat
        enddatetime end eind einde tot tm totenmet to until till finish`),
      hint: { title: END, fits: isTime },
    },
    date: {
      titles: words('speeldatum playdate datum date'),
      hint: { title: /start|begin|van|from|^(dag|day|booking|reserv|boeking)/, fits: isDate },
    },
    endDate: { titles: [], hint: { title: END, fits: isDate } },
    duration: { titles: words('duur duration speelduur tijdsduur minuten minutes length') },
    sport: { titles: words('sport') },
    status: { titles: words('status bookingstatus reserveringsstatus') },
    cancelled: {
      titles: words(`
        cancelled canceled iscancelled iscanceled geannuleerd vervallen deleted isdeleted
        cancelledat canceledat geannuleerdop annuleringsdatum deletedat`),
    },
  },
  untitled(columnsWhere) {
    const times = columnsWhere(isTime);
    const [start, end] = times.length <= 2 ? times : [];
    return { court: only(columnsWhere(isText)), date: only(columnsWhere(isDate)), start, end };
  },
  missing(columns, columnsWhere) {
    const { court, start, end, date, duration } = columns;
    if (court === undefined) return 'court';
    if (start === undefined) return 'start';
    const startsMostly = (fits: (value: string) => boolean) => columnsWhere(fits).includes(start);
    const firstTime = (value: string) => readEitherWay(splitTimeRange(value)?.[0] ?? value);
    const isUndated = (value: string) => firstTime(value) !== undefined && !firstTime(value)?.date;
    if (date === undefined && startsMostly(isUndated)) return 'date';
    const hasEnd = (end ?? duration) !== undefined;
    return hasEnd || startsMostly((value) => Boolean(splitTimeRange(value))) ? undefined : 'end';
  },
};
