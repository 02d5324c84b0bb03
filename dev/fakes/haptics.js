export function createHaptics() {
  const triggered = [];

  return {
    triggerWarning() {
      triggered.push('warning');
    },
    triggerSuccess() {
      triggered.push('success');
    },

    triggered,
  };
}
