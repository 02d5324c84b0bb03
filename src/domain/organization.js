import { pickChangedFields } from './recordForms';

const mergeValues = (values, baseValues, currentValues) => ({
  ...currentValues,
  ...pickChangedFields(values, baseValues),
});

/** Applies what changed from `baseSettings` to `settings` on `currentSettings`, which keeps another supervisor's edits. */
export function mergeSettings(settings, baseSettings, currentSettings) {
  return {
    ...mergeValues(settings, baseSettings, currentSettings),
    scoreTargets: mergeValues(
      settings.scoreTargets,
      baseSettings.scoreTargets,
      currentSettings.scoreTargets,
    ),
  };
}

/** Returns `settings` with each score target as a top-level value, so that each is compared alone. */
export function flattenSettings({ scoreTargets, ...settings }) {
  return { ...settings, ...scoreTargets };
}
