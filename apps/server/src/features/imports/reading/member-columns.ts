import { MEMBER_FIELDS, type MemberField } from '@clubmatch/domain/imports';
import { type ListRating, listRatingOf } from '@clubmatch/domain/known-levels';
import { only, words, type Vocabulary } from './columns';
import { sportsIn } from './member-values';
import { readEitherWay } from './spelled-time';

const isNumber = (value: string) => /^\d{7,8}$/.test(value.replace(/[ .,']/g, ''));
const isEmail = (value: string) => value.includes('@');
const isDate = (value: string) => readEitherWay(value)?.date !== undefined;
const isYear = (value: string) => /^(19|20)\d\d$/.test(value);
const isName = (value: string) => /^[^\d@]{3,}$/.test(value);

/** Best first: a rating is a speelsterkte with decimals. */
const RATING_WORDS = [/rating|^dss|dss$/, /sterkte|^ss(enkel|dubbel|padel)/];
const OTHER_SCALES = /dupr|utr|wtn|playtomic|elo/;

/** These titles are made of a word for the rating, a sport and a format, in any order. */
const ratingSigns = (field: ListRating) => ({
  titles(key: string) {
    const [sport = 'tennis'] = sportsIn(key);
    const format = /dubbel|double|(sterkte|rating)d$/.test(key) ? 'doubles' : 'singles';
    const word = RATING_WORDS.findIndex((each) => each.test(key));
    const fits = word >= 0 && listRatingOf(sport, format) === field && !OTHER_SCALES.test(key);
    return fits && !/datum|date/.test(key) ? word : Infinity;
  },
});

export const MEMBER_VOCABULARY: Vocabulary<MemberField> = {
  fields: MEMBER_FIELDS,
  signs: {
    number: {
      titles: words(`
        bondsnummer bondsnr bondnummer bondnr knltbnummer knltbnr knltbbondsnummer knltb
        federationnumber federationno federationnr federationid federatienummer licentienummer
        licencenumber licensenumber number nummer`),
      // A club's own "Lidnummer" counts only when it looks like the federation's.
      hint: { title: /bond|knltb|federat|lid|member|relatie|pas|^(nr|no|id)$/, fits: isNumber },
    },
    name: {
      titles: words(`
        volledigenaam naamvolledig fullname naam name naamlid lidnaam ledennaam membername
        spelersnaam naamspeler playername`),
      hint: { title: /^(lid|member|speler|player)$/, fits: isName },
    },
    firstName: {
      titles: words(
        'roepnaam voornaam firstname givenname forename voornamen voorletters initials',
      ),
    },
    infix: {
      titles: words('tussenvoegsel tussenvoegsels tussenv tussenvgsl tv voorvoegsel infix prefix'),
    },
    lastName: { titles: words('achternaam lastname surname familyname familienaam') },
    email: {
      titles: words('email emailadres emailaddress mail mailadres email1 emailadres1'),
      hint: { title: /mail/, fits: isEmail },
    },
    birthDate: {
      titles: words('geboortedatum gebdatum gebdat geboren birthdate dateofbirth dob birthday'),
      hint: { title: /^geb|geboor|birth|born|verjaardag/, fits: isDate },
    },
    birthYear: {
      titles: words('geboortejaar gebjaar gebjr birthyear yearofbirth yob jaargang'),
      hint: { title: /^geb|geboor|birth|born/, fits: isYear },
    },
    age: {
      titles: words('leeftijd age lft lftd'),
      hint: { title: /leeftijd|^age/, fits: (value) => /^\d\d?( ?[a-z]+)?$/i.test(value) },
    },
    gender: { titles: words('geslacht gender sex sekse mv vm manvrouw mf gesl') },
    active: { titles: words('actief active isactief isactive actieflid') },
    status: {
      titles: words(`
        lidmaatschapsstatus lidmaatschapstatus statuslidmaatschap lidstatus statuslid ledenstatus
        membershipstatus memberstatus status`),
    },
    endDate: {
      titles: words(`
        einddatumlidmaatschap eindelidmaatschap lidmaatschaptot lidtot lidtm einddatum enddate
        membershipend membershipenddate memberuntil uitschrijfdatum datumuitschrijving datumuit
        uitgeschrevenper opgezegdper opzeggingper afmelddatum datumafmelding opzegdatum
        datumopzegging cancellationdate leavedate opgezegd uitgeschreven inactief cancelled inactive`),
      hint: { title: /opzeg|opgezegd|uitschrij|uitgeschreven|afmeld|beeindig/, fits: isDate },
    },
    sport: { titles: words('sport sporten sporttak discipline') },
    tennisSingles: ratingSigns('tennisSingles'),
    tennisDoubles: ratingSigns('tennisDoubles'),
    padelDoubles: ratingSigns('padelDoubles'),
    pickleballSingles: ratingSigns('pickleballSingles'),
    pickleballDoubles: ratingSigns('pickleballDoubles'),
  },
  untitled(columnsWhere) {
    const number = only(columnsWhere(isNumber));
    return {
      number,
      name: only(columnsWhere(isName)),
      email: only(columnsWhere(isEmail)),
      birthDate: only(columnsWhere((value) => isDate(value) && !/^\d+$/.test(value))),
    };
  },
  missing(columns) {
    if (columns.number === undefined) return 'number';
    return (columns.name ?? columns.lastName) === undefined ? 'name' : undefined;
  },
};
