/** A problem in the developer's environment. The message is one line that names the remedy. */
export class SetupError extends Error {
  override name = 'SetupError';
}
