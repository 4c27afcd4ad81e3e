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
