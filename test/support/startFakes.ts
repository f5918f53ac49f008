import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';

const runningFakes: FakeServices[] = [];

afterEach(() => runningFakes.splice(0).forEach(fake => fake.kill()));

/** Returns fake services whose timers and requests end with the current test. */
export function startFakes(options?: FakeServicesOptions): FakeServices {
  const fake = createFakeServices(options);
  runningFakes.push(fake);
  return fake;
}
