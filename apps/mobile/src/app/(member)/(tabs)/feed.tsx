import { FeedScreen } from '@/features/feed/feed-screen';
import { needsConsent } from '@/features/safety/awaiting-consent';

export default needsConsent('feed', FeedScreen);
