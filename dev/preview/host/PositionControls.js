import { format } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { fetchStores } from './fetchStores';

const NEAR_DISTANCE_M = 40;
const FAR_DISTANCE_M = 400;

function CoordinatesForm({ position, onChange }) {
  const text = position
    ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
    : '';

  function submitCoordinates(form) {
    const [lat, lng] = form.get('coordinates').split(',').map(Number);
    onChange({ ...position, lat, lng });
  }

  return (
    <form key={text} action={submitCoordinates} className="row">
      <input
        name="coordinates"
        aria-label="Latitude, longitude"
        placeholder="Latitude, longitude"
        pattern="\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*"
        defaultValue={text}
        required
      />
      <button>Set</button>
    </form>
  );
}

export function PositionControls({ device, values }) {
  const { clock, location } = device.services;
  const { authorization, position } = values;
  const [{ stores, error }, setResult] = useState({ stores: [] });
  const [storeId, setStoreId] = useState(null);
  const store = stores.find(({ id }) => id === storeId) ?? stores[0];

  async function loadStores() {
    try {
      const today = format(clock.now(), 'yyyy-MM-dd');
      const loaded = authorization
        ? await fetchStores(authorization, today)
        : [];
      setResult({ stores: loaded });
      return loaded;
    } catch (failure) {
      // A 401 only means that the phone has signed out.
      setResult({ stores: [], error: failure.status === 401 ? null : failure });
      return [];
    }
  }

  const startAtFirstStore = useEffectEvent(async () => {
    const [firstStore] = await loadStores();
    if (firstStore && !position) {
      location.setPositionNear(firstStore, NEAR_DISTANCE_M);
    }
  });
  useEffect(() => {
    startAtFirstStore();
  }, [authorization]);

  // Route reads the position only on focus and on a return from the background.
  useEffect(() => {
    device.foregroundApp();
  }, [device, position]);

  function selectStore({ target }) {
    setStoreId(target.value);
    location.setPositionNear(stores[target.selectedIndex], NEAR_DISTANCE_M);
  }

  const renderDistanceButton = (label, distanceM) => (
    <button
      disabled={!store}
      onClick={() => location.setPositionNear(store, distanceM)}
    >
      {label}
    </button>
  );

  return (
    <section>
      <h2>Position</h2>
      <label>
        Store
        <select value={store?.id} onChange={selectStore} onFocus={loadStores}>
          {stores.map(({ id, name, isOnRoute }) => (
            <option key={id} value={id}>
              {isOnRoute ? `${name} (today)` : name}
            </option>
          ))}
        </select>
      </label>
      {error && <p role="alert">{error.message}</p>}
      <div className="row">
        {renderDistanceButton('Near the store', NEAR_DISTANCE_M)}
        {renderDistanceButton(`${FAR_DISTANCE_M} m away`, FAR_DISTANCE_M)}
        <button onClick={() => location.setPosition(null)}>No fix</button>
      </div>
      <CoordinatesForm position={position} onChange={location.setPosition} />
      <label>
        Mocked position
        <input
          type="checkbox"
          disabled={!position}
          checked={position?.isMocked ?? false}
          onChange={({ target }) =>
            location.setPosition({ ...position, isMocked: target.checked })
          }
        />
      </label>
    </section>
  );
}
