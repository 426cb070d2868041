import { Platform } from 'react-native';

/**
 * On the web every view and text is positioned, and so painted as a layer of its own. A long post
 * has hundreds, which a browser goes through again and again as it scrolls.
 */
export const IN_FLOW = Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } });
