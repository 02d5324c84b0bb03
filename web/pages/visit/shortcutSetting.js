// WCAG 2.1.4: speech input can set off single-key shortcuts, so each browser can turn them off.
const STORAGE_KEY = 'aislemark.shortcuts';

/** Returns 'on' or 'off'. */
export const readShortcutSetting = () =>
  localStorage.getItem(STORAGE_KEY) ?? 'on';

export const saveShortcutSetting = value =>
  localStorage.setItem(STORAGE_KEY, value);

export const areShortcutsEnabled = () => readShortcutSetting() === 'on';
