export function createPermissions(state) {
  const getStatus = name => state.getValues().permissions[name];

  const permissions = {
    async check(name) {
      return getStatus(name) === 'undetermined' ? 'denied' : getStatus(name);
    },
    async request(name) {
      if (getStatus(name) === 'undetermined') {
        permissions.set(name, 'granted');
      }
      return getStatus(name);
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },

    openSettingsCount: 0,
    /**
     * `status` is 'granted', 'undetermined' (the user allows the next prompt), 'denied' (the user
     * refuses every prompt) or 'blocked' (the system shows no prompt).
     */
    set(name, status) {
      state.update({
        permissions: { ...state.getValues().permissions, [name]: status },
      });
    },
  };
  return permissions;
}
