import { format } from 'date-fns';

const MINUTE_MS = 60_000;
const STEPS = [
  { label: '+5 min', durationMs: 5 * MINUTE_MS },
  { label: '+1 hour', durationMs: 60 * MINUTE_MS },
  { label: '+1 day', durationMs: 24 * 60 * MINUTE_MS },
];

export function ClockControls({ clock }) {
  return (
    <section>
      <h2>Clock</h2>
      <label>
        Set to
        <input
          type="datetime-local"
          value={format(clock.now(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) => target.value && clock.set(target.value)}
        />
      </label>
      <div className="row">
        {STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => clock.advance(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.set(Date.now())}>Now</button>
      </div>
    </section>
  );
}
