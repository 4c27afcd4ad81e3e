import { reconcileReminders } from '../../../src/api/loans/reminders';
import { AppError } from '../../../src/domain/AppError';
import { createTestContext } from '../../support/operations';
import { assertEqual } from '../support/assertEqual';
import { DEVICE_COMMANDS } from './deviceCommands';
import { createInputs } from './inputs';
import { createModel } from './inventoryModel';
import { ITEM_COMMANDS } from './itemCommands';
import { LOAN_COMMANDS } from './loanCommands';
import {
  expandWeights,
  MODEL_TIMEOUT_MS,
  runRandomSequences,
} from './randomSequences';
import { SHEET_COMMANDS } from './sheetCommands';
import { assertStateMatches } from './stateComparison';

/**
 * Each returns a falsy value when it has nothing to act on, or a command:
 * `isAllowed` is the model's verdict, `run()` calls the app, and
 * `apply(result)` makes the same change to the model.
 */
const COMMAND_FACTORIES = {
  ...ITEM_COMMANDS,
  ...LOAN_COMMANDS,
  ...SHEET_COMMANDS,
  ...DEVICE_COMMANDS,
};

const WEIGHTED_NAMES = [
  ...Object.keys(COMMAND_FACTORIES),
  ...expandWeights({
    addItemToCart: 8,
    scanIntoCart: 2,
    removeCartItems: 2,
    updateReturnRow: 1,
    importItems: 1,
    submitSheet: 1,
    approveSheet: 2,
    restoreItem: 1,
  }),
];

function pickCommand(environment) {
  const name = environment.random.pickValue(WEIGHTED_NAMES);
  const command = COMMAND_FACTORIES[name](environment);
  return command
    ? { name, isAllowed: true, ...command }
    : pickCommand(environment);
}

async function runCommand(environment, { isAllowed, run, apply }) {
  if (isAllowed) {
    const result = await run();
    apply?.(result);
  } else {
    await expect(run()).rejects.toBeInstanceOf(AppError);
  }
  assertEqual(await reconcileReminders(environment.context), true);
  await assertStateMatches(environment.context, environment.model);
}

test(
  'the stored state matches the model after every operation',
  async () => {
    const acceptedNames = new Set();
    await runRandomSequences(5000, async random => {
      const context = await createTestContext();
      const model = createModel();
      const inputs = createInputs(random, model, context.services.clock);
      const environment = { context, model, inputs, random };
      return async () => {
        const command = pickCommand(environment);
        await runCommand(environment, command).catch(error => {
          throw new Error(
            `Model mismatch: command=${command.name} isAllowed=${command.isAllowed}\n${error.stack}`,
          );
        });
        if (command.isAllowed) {
          acceptedNames.add(command.name);
        }
      };
    });
    expect([...acceptedNames].sort()).toEqual(
      Object.keys(COMMAND_FACTORIES).sort(),
    );
  },
  MODEL_TIMEOUT_MS,
);
