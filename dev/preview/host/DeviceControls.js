const PERMISSION_LABELS = {
  location: 'Location permission',
  camera: 'Camera permission',
};
const STATUS_LABELS = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Blocked',
};

export function DeviceControls({ device, values, onRestart }) {
  const { network, permissions } = device.services;

  function setPermission(name, status) {
    permissions.set(name, status);
    device.foregroundApp();
  }

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!values.isOnline}
          onChange={event => network.setOnline(!event.target.checked)}
        />
      </label>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={values.permissions[name]}
            onChange={event => setPermission(name, event.target.value)}
          >
            {Object.entries(STATUS_LABELS).map(([status, statusLabel]) => (
              <option key={status} value={status}>
                {statusLabel}
              </option>
            ))}
          </select>
        </label>
      ))}
      <div className="row">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={() => device.eraseData().then(onRestart)}>
          Erase phone
        </button>
      </div>
    </section>
  );
}
