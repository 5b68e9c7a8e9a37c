/** Says why tests are skipped, and gives true. In CI a skip is an error. */
export function skipTestsOf(need: string, reason: string): true {
  if (process.env.CI) throw new Error(`${reason}, and CI may not skip tests`);
  console.warn(`Skipping the tests that need ${need}: ${reason}.`);
  return true;
}
