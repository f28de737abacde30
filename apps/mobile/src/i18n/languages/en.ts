import * as features from '../locales/features.en';

export { en as own } from '../locales/en';
export { features };
