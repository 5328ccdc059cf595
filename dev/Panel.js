import { observer } from 'mobx-react-lite';
import { SWITCHES } from './switches';

export const Panel = observer(function Panel({ device }) {
  return (
    <aside className="panel">
      <h1>Stand-in phone</h1>
      {Object.entries(SWITCHES).map(([name, { label, values }]) => (
        <label key={name} title={`?${name}=`}>
          {label}
          <select
            value={device.switches[name]}
            onChange={event => device.setSwitch(name, event.target.value)}
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <label className="directory">
        Load your own photos into memory. The files are never changed.
        <input
          type="file"
          webkitdirectory=""
          onChange={event => device.loadDirectory([...event.target.files])}
        />
      </label>
      <button onClick={() => window.location.reload()}>Restart the app</button>
      <button onClick={() => window.location.assign('?reset')}>
        Reset all data
      </button>
    </aside>
  );
});
