import {
  Align,
  BoxSizing,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const EDGES_BY_SUFFIX = {
  '': Edge.All,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Start: Edge.Start,
  End: Edge.End,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
};

/** For example, `Justify.SpaceBetween` for "space-between". */
function parseKeyword(yogaEnum, keyword) {
  const name = Object.keys(yogaEnum).find((key) => key.toLowerCase() === keyword.replace('-', ''));
  if (!name) throw new Error(`Yoga has no value for the style keyword "${keyword}"`);
  return yogaEnum[name];
}

const STYLE_SETTERS = {
  alignContent: (node, value) => node.setAlignContent(parseKeyword(Align, value)),
  alignItems: (node, value) => node.setAlignItems(parseKeyword(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(parseKeyword(Align, value)),
  boxSizing: (node, value) => node.setBoxSizing(parseKeyword(BoxSizing, value)),
  display: (node, value) => node.setDisplay(parseKeyword(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(parseKeyword(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(parseKeyword(Wrap, value)),
  justifyContent: (node, value) => node.setJustifyContent(parseKeyword(Justify, value)),
  overflow: (node, value) => node.setOverflow(parseKeyword(Overflow, value)),
  position: (node, value) => node.setPositionType(parseKeyword(PositionType, value)),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  width: (node, value) => node.setWidth(value),
  minWidth: (node, value) => node.setMinWidth(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
  top: (node, value) => node.setPosition(Edge.Top, value),
  right: (node, value) => node.setPosition(Edge.Right, value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
  left: (node, value) => node.setPosition(Edge.Left, value),
  start: (node, value) => node.setPosition(Edge.Start, value),
  end: (node, value) => node.setPosition(Edge.End, value),
};

for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
  STYLE_SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  STYLE_SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  STYLE_SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}

/** Sets the layout properties of a flattened React Native `style` on a Yoga `node`. */
export function applyStyle(node, style) {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) STYLE_SETTERS[property]?.(node, value);
  }
}
