import { Duration } from 'luxon';

/** A clock that follows the system time until `setTime` or `advance` fixes it. */
export function createTestClock(initialTime) {
  let fixedTime = initialTime;
  const now = () => new Date(fixedTime ?? Date.now());
  return {
    now,
    setTime(time) {
      fixedTime = time;
    },
    /** `duration` is milliseconds or a Luxon duration such as `{ minutes: 5 }`. */
    advance(duration) {
      fixedTime = now().getTime() + Duration.fromDurationLike(duration).toMillis();
    },
  };
}
