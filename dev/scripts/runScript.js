/** Runs `script`. A failure prints one line and sets exit code 1. */
export async function runScript(script) {
  try {
    await script();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
