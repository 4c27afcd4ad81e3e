import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { useEffect, useReducer } from 'react';
import { useStoreValue } from '../utils/valueStore';

const REFRESH_INTERVAL_MS = 10000;
const DURATIONS = {
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
  '+1 week': { weeks: 1 },
};

export function ClockControls({ devApi, clock }) {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useStoreValue(clock.offsetStore);
  useEffect(() => {
    const intervalId = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <div className="preview-row">
        <span>{format(devApi.getTime(), 'EEE d MMM yyyy, HH:mm')}</span>
        <button onClick={() => devApi.setTime(Date.now())}>Real time</button>
      </div>
      <div className="preview-row side-panel-durations">
        {Object.entries(DURATIONS).map(([label, duration]) => (
          <button
            key={label}
            onClick={() => devApi.setTime(add(devApi.getTime(), duration))}
          >
            {label}
          </button>
        ))}
      </div>
    </>
  );
}
