import { FindScreen } from '@/features/find/find-screen';
import { needsConsent } from '@/features/safety/awaiting-consent';

export default needsConsent('find', FindScreen);
