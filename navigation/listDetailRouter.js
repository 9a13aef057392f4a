import { StackRouter } from '@react-navigation/native';

import { isPaneScreen } from './listDefinitions';
import { isTabletWindow } from '../components/common/useIsTablet';

function findListIndex(routes) {
  return routes.findLastIndex((route) => !route.isInPane);
}

/** True for the `source` of an action from a tab, or from a screen that has been closed. */
function isOutsideStack(routes, source) {
  return Boolean(source) && routes.every(({ key }) => key !== source);
}

/** True when the list, and not its pane, opens a screen or goes back. */
function isListNavigation({ routes }, { type, source }) {
  if (source === routes[findListIndex(routes)].key) return type !== 'SET_PARAMS';
  return type === 'NAVIGATE' && isOutsideStack(routes, source);
}

function closePane(state) {
  const index = findListIndex(state.routes);
  return { ...state, index, routes: state.routes.slice(0, index + 1) };
}

/** Sets `isInPane` on a new route only, so that a rotation never remounts an open screen. */
function assignNewRoute(state, previousState) {
  const route = state.routes.at(-1);
  const precedingRoutes = state.routes.slice(0, -1);
  const listRoute = precedingRoutes[findListIndex(precedingRoutes)];
  const isNew = previousState.routes.every(({ key }) => key !== route.key);
  if (!isNew || !isPaneScreen(listRoute, route.name)) return state;
  return { ...state, routes: [...precedingRoutes, { ...route, isInPane: true }] };
}

/**
 * A StackRouter that sets `isInPane` on the routes that open beside a list. A list closes its pane
 * before it navigates, so the stack always has the same routes as it would on a phone.
 */
export function createListDetailRouter(options) {
  const stackRouter = StackRouter(options);
  return {
    ...stackRouter,
    getStateForAction(state, action, config) {
      // A screen that was closed during its request must not pop the screen that replaced it.
      if (action.type === 'GO_BACK' && isOutsideStack(state.routes, action.source)) return state;

      const closesPane = state.routes.at(-1).isInPane && isListNavigation(state, action);
      const baseState = closesPane ? closePane(state) : state;
      const nextState = stackRouter.getStateForAction(baseState, action, config);
      return nextState && isTabletWindow() ? assignNewRoute(nextState, state) : nextState;
    },
  };
}
