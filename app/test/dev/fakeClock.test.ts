import { createFakeClock } from '../../dev/fakes/fakeClock';

test('advance fires the due timers in order, each at its own time', () => {
  const clock = createFakeClock(0);
  const firedAtMs: number[] = [];
  for (const delayMs of [30, 10, 99]) {
    clock.setTimer(() => firedAtMs.push(clock.getNowMs()), delayMs);
  }

  clock.advance(50);

  expect(firedAtMs).toEqual([10, 30]);
});

test('a jump of the wall clock fires no timer', () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  clock.setTimer(callback, 10);

  clock.jump(1000);
  clock.advance(9);

  expect(callback).not.toHaveBeenCalled();
});
