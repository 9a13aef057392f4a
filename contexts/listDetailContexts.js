import { createContext } from 'react';

/**
 * What a list knows of its detail pane: its own `listKey`, the pane's first route as
 * `selectedRoute`, and `focusedPaneKey` while a route of the pane has the focus.
 */
export const ListContext = createContext({});

/** The index of a screen in the pane beside a list. Null for a screen with the full width. */
export const PaneIndexContext = createContext(null);

/** True inside the row of a RecordList whose record is open in the pane. */
export const SelectedRowContext = createContext(false);
