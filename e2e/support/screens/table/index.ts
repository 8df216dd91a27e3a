import { accountStates } from './accounts';
import { communityStates } from './community';
import { discoverStates } from './discover';
import { lightStates } from './light';
import { mapStates } from './map';
import { messageStates } from './messages';
import { socialStates } from './social';
import { spotStates } from './spots';
import { workStates } from './works';

/** Every screen of the app, in each of its states. */
export const screenStates = [
  ...discoverStates,
  ...mapStates,
  ...spotStates,
  ...workStates,
  ...socialStates,
  ...messageStates,
  ...accountStates,
  ...lightStates,
  ...communityStates,
];
