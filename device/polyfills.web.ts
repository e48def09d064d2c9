/** Browsers need none of the phone's polyfills. */
import { InteractionManager } from 'react-native';

const frameMs = 16;

// With no deadline, FlatList renders further rows in an idle callback. After a scroll, Chromium can
// withhold that callback indefinitely, which leaves the list blank.
InteractionManager.setDeadline(frameMs);
