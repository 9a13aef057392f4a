import { StyleSheet } from 'react-native';

// The base styles of React Native's ScrollView, which Jest's mock omits.
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

const PADDING_PROPERTIES_BY_EDGE = {
  top: ['paddingTop', 'paddingVertical'],
  right: ['paddingRight', 'paddingHorizontal'],
  bottom: ['paddingBottom', 'paddingVertical'],
  left: ['paddingLeft', 'paddingHorizontal'],
};

/**
 * @typedef {object} NativeView
 * @property {string} type The host component's name.
 * @property {object} props
 * @property {object} style Flattened.
 * @property {string} [text] Of a Text or TextInput.
 * @property {NativeView[]} children
 */

function getTextContent(element) {
  if (typeof element === 'string') return element;
  return (element.children ?? []).map(getTextContent).join('');
}

function addScrollViewStyles(view) {
  const flexDirection = view.props.horizontal ? 'row' : 'column';
  // A RefreshControl precedes the content container, and takes no space.
  const container = view.children.at(-1);
  const containerStyle = StyleSheet.flatten([{ flexDirection }, view.props.contentContainerStyle]);
  return {
    ...view,
    style: { ...SCROLL_VIEW_STYLE, flexDirection, ...view.style },
    children: [{ ...container, style: containerStyle }],
  };
}

function addSafeAreaPadding(view, insets) {
  const style = { ...view.style };
  for (const [edge, [edgeProperty, axisProperty]] of Object.entries(PADDING_PROPERTIES_BY_EDGE)) {
    const padding = style[edgeProperty] ?? style[axisProperty] ?? style.padding ?? 0;
    if (view.props.edges[edge] !== 'off') style[edgeProperty] = padding + insets[edge];
  }
  return { ...view, style };
}

/**
 * Converts an `element` of `screen.toJSON()`, and adds the styles that native code or a mocked
 * component would apply.
 *
 * @returns {NativeView}
 */
export function createNativeView(element, insets) {
  const { type, props } = element;
  const view = { type, props, style: StyleSheet.flatten(props.style) ?? {}, children: [] };
  if (type === 'Text') return { ...view, text: getTextContent(element) };
  if (type === 'TextInput') return { ...view, text: props.value || props.placeholder || ' ' };

  view.children = (element.children ?? []).map((child) => createNativeView(child, insets));
  if (type === 'RCTScrollView') return addScrollViewStyles(view);
  if (type === 'RNCSafeAreaView') return addSafeAreaPadding(view, insets);
  if (type === 'KeyboardProvider') return { ...view, style: { flex: 1 } };
  return view;
}
