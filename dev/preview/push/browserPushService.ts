import type { PushService } from '@/services/push/types';
import { darkPalette, fontFamilies, radii } from '@/theme/tokens';

const FOREGROUND_DURATION_MS = 5000;

const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; padding: 12px 16px;
  overflow: hidden; white-space: pre; text-overflow: ellipsis; text-align: left; cursor: pointer;
  font: 15px/22px ${fontFamilies.inter}; color: ${darkPalette.text};
  background: ${darkPalette.surfaceRaised}; border: 1px solid ${darkPalette.inputBorder};
  border-radius: ${radii.input}px;
`;

const bannersByThread = new Map<string, HTMLElement>();
const openListeners = new Set<(threadId: string) => void>();

/** Draws a push as a banner over the page. One that arrives in a hidden tab stays until opened. */
export const browserPushService: PushService = {
  register: () => Promise.resolve(),

  async onReceive({ threadId, title, body }) {
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body.replace(/\s+/g, ' ')}`;
    banner.ariaLabel = `Push notification from ${title}: ${body}`;
    banner.onclick = () => {
      banner.remove();
      for (const listener of openListeners) listener(threadId);
    };
    bannersByThread.get(threadId)?.remove();
    bannersByThread.set(threadId, banner);
    document.body.append(banner);
    if (document.visibilityState === 'visible') {
      setTimeout(() => banner.remove(), FOREGROUND_DURATION_MS);
    }
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },

  async dismiss(threadId) {
    bannersByThread.get(threadId)?.remove();
  },

  async dismissAll() {
    for (const banner of bannersByThread.values()) banner.remove();
  },
};
