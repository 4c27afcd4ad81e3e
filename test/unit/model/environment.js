import { createFakeServices } from '../../fakes/services';
import { launchRuntime, waitUntilIdle } from '../support/runtimeDriver';
import { openScreens } from '../support/screenQueries';
import { createInputs } from './inputs';
import { createModel } from './inventoryModel';
import { createLocationModel } from './locationModel';

/** Replaces the parts of `environment` that do not survive a restart. */
export async function launchApp(environment) {
  const { services, model } = environment;
  environment.location = createLocationModel(services, model);
  environment.runtime = await launchRuntime(services);
  environment.screens = openScreens(environment.runtime);
  await waitUntilIdle();
}

/** A fresh install, and its model. */
export async function createEnvironment(random) {
  const services = createFakeServices({
    permissionStatuses: { notifications: 'undetermined' },
  });
  const model = createModel();
  const inputs = createInputs(random, model, services.clock);
  const environment = { services, model, inputs, random, hasLent: false };
  await launchApp(environment);
  return environment;
}
