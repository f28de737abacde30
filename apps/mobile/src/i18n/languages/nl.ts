import * as features from '../locales/features.nl';

export { nl as own } from '../locales/nl';
export { features };
