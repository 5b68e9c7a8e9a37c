/**
 * Has the system run `task` now and then while the app is not open: at most every 15 minutes, and
 * on iOS never after the person has closed it. Call it once as the entry file loads, because
 * Android starts the task without mounting any screen.
 */
export type RunInBackground = (task: () => Promise<unknown>) => void;
