import { useState, useSyncExternalStore } from 'react';
import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { Inbox } from './Inbox';
import { PositionControls } from './PositionControls';
import { TestLogins } from './TestLogins';

function Controls({ device, onRestart }) {
  const { state, services } = device;
  const values = useSyncExternalStore(state.subscribe, state.getValues);

  function launchWithUrl(url) {
    // Without its stored session, the app starts signed out.
    state.update({ storedItems: {}, pendingUrl: url });
    onRestart();
  }

  return (
    <>
      <aside>
        <TestLogins onSignInUrl={launchWithUrl} />
        <Inbox onSignInUrl={services.links.open} />
      </aside>
      <aside>
        <DeviceControls device={device} values={values} onRestart={onRestart} />
        <PositionControls device={device} values={values} />
        <ClockControls clock={services.clock} />
      </aside>
    </>
  );
}

/** The phone runs in an iframe, so that its modals and window dimensions stay inside the frame. */
export function HostPage() {
  const [phone, setPhone] = useState(null);

  function handleLoad({ target: { contentWindow } }) {
    setPhone({
      device: contentWindow.device,
      restart: () => contentWindow.location.reload(),
    });
  }

  return (
    <main>
      <iframe title="Phone" src="./phone.html" onLoad={handleLoad} />
      {phone?.device && (
        <Controls device={phone.device} onRestart={phone.restart} />
      )}
    </main>
  );
}
