/** Runs in the page. Returns a description of each visible control or text that breaks a rule. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 48;
  const RAW_VALUE_PATTERN = /undefined|NaN|\bnull\b|\b[a-z]+_[a-z]+\b|[\da-f]{8}-[\da-f]{4}/;
  const problems = [];

  const listVisibleElements = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]')
    );

  for (const control of listVisibleElements(
    '[role=button], [role=tab], [role=radio], [role=checkbox]'
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) problems.push(`No label: "${control.textContent}"`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      problems.push(`Target of ${width} x ${height}: "${control.ariaLabel}"`);
    }
  }

  for (const text of listVisibleElements('[dir=auto]')) {
    // A row of suggestion chips scrolls horizontally.
    const isOverflowing =
      text.getBoundingClientRect().right > window.innerWidth && !text.closest('[role=radio]');
    if (isOverflowing) problems.push(`Wider than the viewport: "${text.textContent}"`);
    if (RAW_VALUE_PATTERN.test(text.textContent)) problems.push(`Raw value: "${text.textContent}"`);
  }

  return problems;
}
