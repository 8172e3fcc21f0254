import { delayPastDoubleTap } from './doubleTap';

test('an immediate result is withheld while a second tap can follow', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  delayPastDoubleTap(Promise.resolve('result')).then(onResult);
  await jest.advanceTimersByTimeAsync(300);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(onResult).toHaveBeenCalledWith('result');
});
