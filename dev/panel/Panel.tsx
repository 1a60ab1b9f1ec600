import { lightFormat } from 'date-fns/lightFormat';
import type { CSSProperties } from 'react';
import { lastShared } from '../standIns/sharing';
import { clock, clockOffsetMs, reopenAt } from '../standIns/system';
import { type DevValue, useDevValue } from '../values';
import { LocationSection } from './LocationSection';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { WidgetsSection } from './WidgetsSection';

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  inset: '0 0 0 auto',
  width: 264,
  padding: 16,
  overflowY: 'auto',
  background: '#FFFFFF',
  color: '#12292A',
  font: '13px/1.5 system-ui, sans-serif',
};

export function Panel() {
  return (
    <aside aria-label="Development panel" style={PANEL_STYLE}>
      <h2>Development panel</h2>
      <p>The up and down arrow keys are the volume keys.</p>
      <ClockSection />
      <h3>Phone</h3>
      {Object.entries(globalThis.virdDev).map(
        ([name, devValue]) => devValue.choices && <ChoiceField key={name} name={name} devValue={devValue} />,
      )}
      <LocationSection />
      <NotificationsSection />
      <MailSection />
      <SharedSection />
      <WidgetsSection />
    </aside>
  );
}

function ClockSection() {
  useDevValue(clockOffsetMs);
  return (
    <section>
      <h3>Clock</h3>
      <input
        type="datetime-local"
        aria-label="Clock"
        value={lightFormat(clock.now(), "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) => target.value && reopenAt.set(Date.parse(target.value))}
      />{' '}
      <button onClick={() => reopenAt.set(Date.now())}>Now</button>
    </section>
  );
}

function ChoiceField({ name, devValue }: { name: string; devValue: DevValue<unknown> }) {
  const choices = devValue.choices ?? [];
  return (
    <label style={{ display: 'flex', justifyContent: 'space-between', marginBottom: 4 }}>
      {name}
      <select
        value={String(useDevValue(devValue))}
        onChange={({ target }) => devValue.set(choices[target.selectedIndex])}
      >
        {choices.map(String).map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

function SharedSection() {
  const shared = useDevValue(lastShared);
  if (!shared) return null;
  return (
    <section>
      <h3>Last shared ({shared.kind})</h3>
      {shared.kind === 'image' ? (
        <img src={shared.content} alt="Shared" width="100%" />
      ) : (
        <p style={{ whiteSpace: 'pre-wrap' }}>{shared.content}</p>
      )}
    </section>
  );
}
