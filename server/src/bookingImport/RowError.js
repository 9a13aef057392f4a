/** Makes one row invalid, while the rest of the file is imported. `message` is shown to the user. */
export class RowError extends Error {}
