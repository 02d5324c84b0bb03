import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { format } from 'date-fns';

const REFRESH_INTERVAL_MS = 5000;

/** Keeps the time and the connection icon of `element` in step with `device`. */
export function startStatusBar(element, { state, services }) {
  function updateStatusBar() {
    const connectionIcon = state.getValues().isOnline ? 'signal' : 'airplane';
    element.dataset.time = format(services.clock.now(), 'h:mm');
    element.dataset.icons = String.fromCodePoint(
      glyphMap[connectionIcon],
      glyphMap.battery,
    );
  }

  updateStatusBar();
  state.subscribe(updateStatusBar);
  setInterval(updateStatusBar, REFRESH_INTERVAL_MS);
}
