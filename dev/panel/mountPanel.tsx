import { createRoot } from 'react-dom/client';
import { Panel } from './Panel';

const WIDE_WINDOW_QUERY = '(min-width: 1160px)';

/** Shows the panel beside the app's column, if the window is wide enough for both. */
export function mountPanel(): void {
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  const wideWindow = matchMedia(WIDE_WINDOW_QUERY);
  const renderPanel = () => root.render(wideWindow.matches && <Panel />);
  wideWindow.addEventListener('change', renderPanel);
  renderPanel();
}
