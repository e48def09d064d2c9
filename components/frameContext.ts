import { createContext } from 'react';

/** What a screen needs to know of where it is shown. Navigation provides it for every route. */
export interface Frame {
  online: boolean;
  /** False while another route covers this one. */
  isFocused: () => boolean;
  /** Absent on a tab or a flow's first screen. */
  goBack?: () => void;
  /** The tab bar keeps clear of the home bar, so the screen need not. */
  aboveTabs?: boolean;
  /** Makes leaving ask first while the check says yes. Returns how to take the check away. */
  guardUnsaved?: (hasUnsaved: () => boolean) => () => void;
}

export const FrameContext = createContext<Frame>({ online: true, isFocused: () => true });
