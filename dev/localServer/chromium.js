import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium of CHROMIUM_PATH, or else the one on PATH. */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
  };
}
