import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

const activeTaskNames = new Set();

/** Prevents auto-lock until the returned function, and that of every other task, is called. */
export function keepScreenOn(taskName) {
  activeTaskNames.add(taskName);
  activateKeepAwake();
  return () => {
    activeTaskNames.delete(taskName);
    if (activeTaskNames.size === 0) {
      deactivateKeepAwake();
    }
  };
}
