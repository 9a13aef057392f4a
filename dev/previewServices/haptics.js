export const haptics = {
  playSuccess: () => navigator.vibrate?.(40),
  playError: () => navigator.vibrate?.([60, 100, 60, 100, 60]),
};
