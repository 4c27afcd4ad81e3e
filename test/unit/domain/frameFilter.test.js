import { createFrameFilter } from '../../../src/domain/frameFilter';

test('a held label is one read until it has been out of view for 1.5 s', () => {
  const isNewRead = createFrameFilter();
  const frameTimes = [0, 1000, 2000, 3499, 4999];
  expect(frameTimes.filter(time => isNewRead('A', time))).toEqual([0, 4999]);
});

test('two labels that alternate in view are each read once, without delay', () => {
  const isNewRead = createFrameFilter();
  expect([...'ABABAB'].filter((code, index) => isNewRead(code, index))).toEqual(
    ['A', 'B'],
  );
});

describe('during a pause from 1 s to 5 s', () => {
  function listReadTimes(firstFrameTime, lastFrameTime) {
    const isNewRead = createFrameFilter();
    const readTimes = [];
    for (let time = firstFrameTime; time <= lastFrameTime; time += 100) {
      if (isNewRead('A', time, time >= 1000 && time < 5000)) {
        readTimes.push(time);
      }
    }
    return readTimes;
  }

  test('a label read before it and held in view is not read again', () => {
    expect(listReadTimes(0, 8000)).toEqual([0]);
  });

  test('a label that enters the view and stays is read when it ends', () => {
    expect(listReadTimes(2000, 8000)).toEqual([5000]);
  });

  test('a label that enters the view and leaves is never read', () => {
    expect(listReadTimes(2000, 4900)).toEqual([]);
  });
});
