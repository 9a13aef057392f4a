import { listBoxes } from './computeLayout';
import { colors } from '../../../theme';

// Yoga rounds each edge to a whole point.
const TOLERANCE = 1;
const CONTROL_ROLES = new Set(['button', 'checkbox', 'link', 'radio', 'switch', 'tab']);
const CONTROL_TYPE_PATTERN = /TextInput|Picker|Switch/;
const IMAGE_TYPE_PATTERN = /Image|SvgView|CameraView|VideoView/;
// The test IDs of Paper's Modal. On iOS, an outer layer surrounds the surface and has its color.
const MODAL_BACKDROP_ID = 'modal-backdrop';
const MODAL_WRAPPER_ID = 'modal-wrapper';
const MODAL_SURFACE_ID = 'modal-surface';

function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

export function getLabel({ props, text }) {
  return props['aria-label'] ?? props.accessibilityLabel ?? text;
}

function isControl(box) {
  if (box.props.testID === MODAL_BACKDROP_ID) return false;
  return CONTROL_ROLES.has(getRole(box)) || CONTROL_TYPE_PATTERN.test(box.type);
}

function isContent(box) {
  return isControl(box) || IMAGE_TYPE_PATTERN.test(box.type) || Boolean(box.text);
}

/** A button in `colors.primary`, unless it is a selected calendar day or inside a FlatList. */
function isMainAction(box) {
  if (!isControl(box) || box.style.backgroundColor !== colors.primary) return false;
  const isInList = listAncestors(box).some(({ props }) => props.data);
  return !isInList && !box.props.accessibilityState?.selected;
}

function isScrollView(box) {
  return box.type === 'RCTScrollView';
}

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

function isNear(value, expectedValue) {
  return Math.abs(value - expectedValue) <= TOLERANCE;
}

function fitsHorizontally(box, area) {
  return box.left >= area.left - TOLERANCE && box.right <= area.right + TOLERANCE;
}

function fitsVertically(box, area) {
  return box.top >= area.top - TOLERANCE && box.bottom <= area.bottom + TOLERANCE;
}

function fitsInside(box, area) {
  return fitsHorizontally(box, area) && fitsVertically(box, area);
}

/** The part of the window that neither a system bar nor the keyboard covers. */
function getVisibleArea({ width, height, insets, keyboardHeight }) {
  return {
    left: insets.left,
    top: insets.top,
    right: width - insets.right,
    bottom: height - Math.max(insets.bottom, keyboardHeight),
  };
}

function describeBox(box) {
  const label = listBoxes(box).map(getLabel).find(Boolean) ?? '';
  const frame = `${box.width}x${box.height} at ${box.left},${box.top}`;
  return `${getRole(box) ?? box.type} "${label.slice(0, 30)}" (${frame})`;
}

function findZeroSizes(boxes) {
  return boxes
    .filter((box) => isContent(box) || isScrollView(box))
    .filter((box) => box.width === 0 || box.height === 0)
    .map((box) => `Zero size: ${describeBox(box)}`);
}

/** The window, or a view whose edges are visible or clip its content. */
function isBoundary({ parent, style }) {
  return !parent || Boolean(style.backgroundColor) || ['hidden', 'scroll'].includes(style.overflow);
}

/** Whether `box` crosses a boundary, on an axis on which no scroll view between them scrolls. */
function isOverflowing(box) {
  let scrollsHorizontally = false;
  let scrollsVertically = false;
  for (const boundary of listAncestors(box).filter(isBoundary)) {
    scrollsHorizontally ||= isScrollView(boundary) && boundary.props.horizontal;
    scrollsVertically ||= isScrollView(boundary) && !boundary.props.horizontal;
    if (!scrollsHorizontally && !fitsHorizontally(box, boundary)) return true;
    if (!scrollsVertically && !fitsVertically(box, boundary)) return true;
  }
  return false;
}

function findOverflows(boxes) {
  return boxes
    .filter((box) => isContent(box) && isOverflowing(box))
    .map((box) => `Overflow: ${describeBox(box)}`);
}

/** A main action must be visible without scrolling, and so must a control that does not scroll. */
function findHiddenControls(boxes, device) {
  const isFixedControl = (box) => isControl(box) && !listAncestors(box).some(isScrollView);
  const isInView = (box) =>
    [getVisibleArea(device), ...listAncestors(box).filter(isScrollView)].every((area) =>
      fitsInside(box, area)
    );

  return boxes
    .filter((box) => (isMainAction(box) || isFixedControl(box)) && !isInView(box))
    .map((box) => `Not in view: ${describeBox(box)}`);
}

function findModalViolations(wrapper, device) {
  const [outerLayer] = wrapper.children;
  const boxes = listBoxes(outerLayer);
  const surface = boxes.find((box) => box.props.testID === MODAL_SURFACE_ID);
  const isDialog = boxes.some((box) => getRole(box) === 'alertdialog');
  const area = getVisibleArea(device);
  const violations = [];

  if (!fitsInside(outerLayer, surface) || !fitsInside(surface, outerLayer)) {
    violations.push(`Not the size of its ${outerLayer.width}x${outerLayer.height} background`);
  }
  if (!isNear(surface.left - area.left, area.right - surface.right)) {
    violations.push('Not centered horizontally');
  }
  if (isDialog && !isNear(surface.top - area.top, area.bottom - surface.bottom)) {
    violations.push('Not centered vertically');
  }
  if (!isDialog && !isNear(surface.bottom, device.height)) {
    violations.push('Not at the bottom of the window');
  }
  return violations.map((violation) => `${violation}: ${describeBox(surface)}`);
}

/**
 * Describes each violation of a layout rule. An open dialog or sheet is checked in place of the
 * screen that it covers.
 *
 * @param {import('./computeLayout').Box[]} allBoxes
 * @param {import('./devices').Device} device Its `keyboardHeight` is 0 unless the keyboard is open.
 * @returns {string[]}
 */
export function findRuleViolations(allBoxes, device) {
  const modalWrapper = allBoxes.findLast((box) => box.props.testID === MODAL_WRAPPER_ID);
  const boxes = modalWrapper ? listBoxes(modalWrapper) : allBoxes;
  return [
    ...findZeroSizes(boxes),
    ...findOverflows(boxes),
    ...findHiddenControls(boxes, device),
    ...(modalWrapper ? findModalViolations(modalWrapper, device) : []),
  ];
}
