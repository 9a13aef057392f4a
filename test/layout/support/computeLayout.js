import { Errata, loadYoga, MeasureMode } from 'yoga-layout/load';

import { createNativeView } from './nativeViews';
import { estimateTextSize } from './textSize';
import { applyStyle } from './yogaStyle';

const yogaPromise = loadYoga();

/**
 * A NativeView with `parent`, and its `left`, `top`, `right`, `bottom`, `width` and `height` in
 * window coordinates, before any scrolling.
 *
 * @typedef {import('./nativeViews').NativeView} Box
 */

function createMeasureFunction({ type, props, style, text }) {
  const maxLineCount = type === 'TextInput' && !props.multiline ? 1 : props.numberOfLines;
  return (width, widthMode) => {
    const maxWidth = widthMode === MeasureMode.Undefined ? Infinity : width;
    return estimateTextSize(text, style, maxWidth, maxLineCount);
  };
}

function createYogaNode(Yoga, config, view) {
  const node = Yoga.Node.create(config);
  applyStyle(node, view.style);
  if (view.text) node.setMeasureFunc(createMeasureFunction(view));
  view.children.forEach((child, index) =>
    node.insertChild(createYogaNode(Yoga, config, child), index)
  );
  return node;
}

function createBox(view, node, parent) {
  const { width, height, ...offset } = node.getComputedLayout();
  const left = (parent?.left ?? 0) + offset.left;
  const top = (parent?.top ?? 0) + offset.top;
  const box = {
    ...view,
    parent,
    left,
    top,
    right: left + width,
    bottom: top + height,
    width,
    height,
  };
  box.children = view.children.map((child, index) => createBox(child, node.getChild(index), box));
  return box;
}

/** `box` and its descendants, in render order. */
export function listBoxes(box) {
  return [box, ...box.children.flatMap(listBoxes)];
}

/**
 * Lays out the result of `screen.toJSON()` with Yoga, React Native's layout engine.
 *
 * @param {import('./devices').Device} device
 * @returns {Promise<Box[]>}
 */
export async function computeLayout(element, { width, height, insets }) {
  const Yoga = await yogaPromise;
  const config = Yoga.Config.create();
  // React Native keeps all of Yoga's deviations from CSS.
  config.setErrata(Errata.All);
  const rootView = createNativeView(element, insets);
  const rootNode = createYogaNode(Yoga, config, rootView);

  rootNode.calculateLayout(width, height);
  const boxes = listBoxes(createBox(rootView, rootNode, null));

  rootNode.freeRecursive();
  config.free();
  return boxes;
}
