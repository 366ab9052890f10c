import { CallDock } from '../screens/Calls/CallDock.jsx';
import { CallOverlay } from '../screens/Calls/CallOverlay.jsx';
import { switchboardOf } from '../services/calls/switchboard.js';

export default {
  Dock: CallDock,
  Overlay: CallOverlay,
  start: (session) => switchboardOf(session).start(),
};
