import type {FakeServices} from '../dev/fakes/createFakeServices';
import type {RawFix} from '../src/domain/recording/fix';
import {waitUntilIdle} from './launchTestApp';
import {getPositionAt} from './trackBuilders';

type FixOptions = Partial<RawFix> & {northM?: number};

/** Emits a Good fix at the clock's time, `northM` meters north of the test origin. */
export async function emitFix(
  services: FakeServices,
  {northM = 0, ...overrides}: FixOptions = {},
) {
  services.locationSource.emitFix({
    t: services.clock.getTimeMs(),
    ...getPositionAt(northM),
    hAccM: 5,
    speedMps: 0,
    courseDeg: 0,
    altGpsM: 500,
    vAccM: 5,
    ...overrides,
  });
  await waitUntilIdle();
}

/** Emits a fix now and one each second for `durationS`, moving north from `northM`. */
export async function moveNorth(
  services: FakeServices,
  {
    durationS,
    northM = 0,
    ...fix
  }: FixOptions & {speedMps: number; durationS: number},
) {
  await emitFix(services, {...fix, northM});
  for (let second = 1; second <= durationS; second += 1) {
    services.clock.advanceTime(1000);
    await emitFix(services, {...fix, northM: northM + second * fix.speedMps});
  }
}
