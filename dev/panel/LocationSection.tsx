import { heading, position } from '../standIns/location';
import { useDevValue } from '../values';

const PRESET_POSITIONS = {
  Üsküdar: { lat: 41.0227, lon: 29.0137 },
  Iğdır: { lat: 39.9237, lon: 44.045 },
  Berlin: { lat: 52.52, lon: 13.405 },
  Mecca: { lat: 21.4225, lon: 39.8262 },
  Tromsø: { lat: 69.6492, lon: 18.9553 },
};

export function LocationSection() {
  const { lat, lon } = useDevValue(position);
  const headingDegrees = useDevValue(heading);
  return (
    <section>
      <h3>Location</h3>
      <p>
        Position: {lat}, {lon}
      </p>
      {Object.entries(PRESET_POSITIONS).map(([name, coordinates]) => (
        <button key={name} onClick={() => position.set(coordinates)}>
          {name}
        </button>
      ))}
      <label style={{ display: 'flex', justifyContent: 'space-between', marginTop: 8 }}>
        Heading: {headingDegrees}°
        <input
          type="range"
          max={359}
          value={headingDegrees}
          onChange={({ target }) => heading.set(target.valueAsNumber)}
        />
      </label>
    </section>
  );
}
