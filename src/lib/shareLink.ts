import { Share } from 'react-native';

import { LINK_PREFIX } from '@/config/environment';

/** Opens the system share sheet with a deep link, for a `path` such as `spots/<id>`. */
export function shareLink(title: string, path: string): void {
  void Share.share({ title, message: `${title}\n${LINK_PREFIX}${path}` });
}
