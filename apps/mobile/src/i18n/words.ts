import { gather } from './gather';
import * as en from './languages/en';
import * as nl from './languages/nl';

export const words = { en: gather(en), nl: gather(nl) };
