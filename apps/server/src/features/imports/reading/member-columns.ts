import { MEMBER_FIELDS, type MemberField } from '@clubmatch/domain/imports';
import { only, words, type Vocabulary } from './columns';
import { readEitherWay } from './spelled-time';

const isNumber = (value: string) => /^\d{7,8}$/.test(value.replace(/[ .,']/g, ''));
const isEmail = (value: string) => value.includes('@');
const isDate = (value: string) => readEitherWay(value)?.date !== undefined;
const isName = (value: string) => /^[^\d@]+$/.test(value);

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
    active: { titles: words('actief active') },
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
