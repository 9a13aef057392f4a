/** The text of a StatusBadge that has these props. */
export function getBadgeText({ label, isPending }) {
  return isPending ? `${label} · waiting to send` : label;
}
