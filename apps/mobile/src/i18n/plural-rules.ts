// Hermes has no Intl.PluralRules, which i18next needs to tell "1 court" from "2 courts".
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/nl';
