import { createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';

import ListDetailView from './ListDetailView';
import { isPaneScreen } from './listDefinitions';
import { createListDetailRouter } from './listDetailRouter';

/** Returns a `{route, paneRoutes}` for each route that is not in a pane. */
function groupRoutes(routes) {
  const groups = [];
  for (const route of routes) {
    const group = groups.at(-1);
    // A change of role can remove a list from the stack and leave the routes of its pane.
    if (route.isInPane && isPaneScreen(group?.route, route.name)) group.paneRoutes.push(route);
    else groups.push({ route, paneRoutes: [] });
  }
  return groups;
}

function describeGroup({ route, paneRoutes }, descriptors, focusedKey) {
  const descriptor = descriptors[route.key];
  // The native back gesture would remove the pane without asking about its unsaved input.
  const gestureOptions = paneRoutes.length > 0 && { gestureEnabled: false };
  return {
    ...descriptor,
    options: { ...descriptor.options, ...gestureOptions },
    render: () => (
      <ListDetailView
        route={route}
        paneDescriptors={paneRoutes.map(({ key }) => descriptors[key])}
        focusedPaneKey={paneRoutes.at(-1)?.key === focusedKey ? focusedKey : null}>
        {descriptor.render()}
      </ListDetailView>
    ),
  };
}

function ListDetailNavigator(props) {
  const { state, descriptors, describe, navigation, render } = useNavigationBuilder(
    createListDetailRouter,
    props
  );
  const groups = groupRoutes(state.routes);
  const focusedKey = state.routes[state.index].key;
  const groupDescriptors = Object.fromEntries(
    groups.map((group) => [group.route.key, describeGroup(group, descriptors, focusedKey)])
  );

  return render(
    <NativeStackView
      state={{ ...state, index: groups.length - 1, routes: groups.map(({ route }) => route) }}
      descriptors={{ ...descriptors, ...groupDescriptors }}
      describe={describe}
      navigation={navigation}
    />
  );
}

/** A native stack in which a list and the routes of its pane share one native screen. */
export const createListDetailStack = createNavigatorFactory(ListDetailNavigator);
