/**
 * How a conflict shows one field of a record.
 *
 * @typedef {object} FieldView
 * @property {string} label
 * @property {(value: unknown, record: object) => string} [format] Not called for a null value.
 * @property {string} [nullText] Shown for a null value. The default is "None".
 * @property {string[]} [linkedPaths] The fields that have a meaning only together with this one.
 *   The group is sent, followed and chosen as a whole. Each has an input of the same name.
 * @property {boolean} [isUnit] The linked fields depend only on this one. While it is unchanged,
 *   two users' edits of different linked fields merge.
 */

/**
 * Returns the FieldView that covers `path`, with its own `mainPath` and all its `paths`.
 *
 * @param {Record<string, FieldView>} fieldViews By field path.
 */
export function getFieldGroup(fieldViews, path) {
  const linksPath = (mainPath) => fieldViews[mainPath].linkedPaths?.includes(path);
  const mainPath = Object.keys(fieldViews).find(linksPath) ?? path;
  const { linkedPaths = [], ...view } = fieldViews[mainPath] ?? {};
  return { ...view, mainPath, paths: [mainPath, ...linkedPaths] };
}

/** Returns each group that covers one of `paths`, once. */
export function listFieldGroups(fieldViews, paths) {
  const mainPaths = new Set(paths.map((path) => getFieldGroup(fieldViews, path).mainPath));
  return [...mainPaths].map((mainPath) => getFieldGroup(fieldViews, mainPath));
}
