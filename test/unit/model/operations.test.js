import { AppError } from '../../../src/domain/AppError';
import { waitUntilIdle } from '../support/runtimeDriver';
import { CART_COMMANDS } from './cartCommands';
import { deleteResolvedScans } from './cartModel';
import { CORRECTION_COMMANDS } from './correctionCommands';
import { DEVICE_COMMANDS } from './deviceCommands';
import { createEnvironment } from './environment';
import { deleteUnusedBorrowers } from './inventoryModel';
import { ITEM_COMMANDS } from './itemCommands';
import {
  expandWeights,
  MODEL_TIMEOUT_MS,
  runRandomSequences,
} from './randomSequences';
import { SHEET_COMMANDS } from './sheetCommands';
import {
  assertEveryRecordMatches,
  assertStateMatches,
} from './stateComparison';

const FULL_COMPARISON_INTERVAL = 40;

/**
 * Each returns a falsy value when it has nothing to act on, or a command.
 * `argument` goes to the bound operation of the same name, unless there is a
 * `runOperation()`. `isAllowed` is whether the model accepts it, and `updateModel(result)` makes the
 * same change to the model. The screens of `item` and `sheet` are opened first.
 */
const COMMAND_FACTORIES = {
  ...ITEM_COMMANDS,
  ...CART_COMMANDS,
  ...CORRECTION_COMMANDS,
  ...SHEET_COMMANDS,
  ...DEVICE_COMMANDS,
};

const WEIGHTED_NAMES = [
  ...Object.keys(COMMAND_FACTORIES),
  ...expandWeights({
    addItemToCart: 8,
    scanIntoCart: 6,
    acceptRejectedScans: 3,
    removeCartItems: 2,
    updateReturnRow: 2,
    checkOutItems: 2,
    checkInItems: 1,
    undoCommit: 1,
    importItems: 1,
    saveItem: 1,
    restoreItem: 2,
    createDraftSheet: 1,
    createRequest: 1,
    loadDraftIntoCart: 2,
    updateDraftSheet: 3,
    submitSheet: 1,
    approveSheet: 2,
    fulfillSheet: 2,
    deliverFix: 3,
    advanceClock: 1,
  }),
];

function pickCommand(environment) {
  const name = environment.random.pickValue(WEIGHTED_NAMES);
  const command = COMMAND_FACTORIES[name](environment);
  if (!command) {
    return pickCommand(environment);
  }
  const runOperation = () =>
    environment.runtime.operations[name](command.argument);
  return { name, runOperation, isAllowed: true, ...command };
}

async function runCommand(
  environment,
  { item, sheet, isAllowed, runOperation, updateModel },
) {
  const { model, screens } = environment;
  if (item) {
    screens.openItem(item.id);
  }
  if (sheet ?? item?.sheet) {
    screens.openSheet((sheet ?? item.sheet).id);
  }
  await waitUntilIdle();
  if (isAllowed) {
    const result = await runOperation();
    updateModel?.(result);
    deleteResolvedScans(model);
    deleteUnusedBorrowers(model);
  } else {
    await expect(runOperation()).rejects.toBeInstanceOf(AppError);
  }
  await assertStateMatches(environment);
}

function describeCommand({ name, isAllowed, argument }) {
  return `${name} isAllowed=${isAllowed} argument=${JSON.stringify(argument)}`;
}

test(
  'the screens and the notifications match the model after every operation',
  async () => {
    const acceptedNames = new Set();
    await runRandomSequences(1000, async random => {
      const environment = await createEnvironment(random);
      const commands = [];
      return async () => {
        const command = pickCommand(environment);
        commands.push(command);
        try {
          await runCommand(environment, command);
          if (commands.length % FULL_COMPARISON_INTERVAL === 0) {
            await assertEveryRecordMatches(environment);
          }
        } catch (error) {
          const trace = commands.slice(-5).map(describeCommand).join('\n');
          throw new Error(`Model mismatch after:\n${trace}\n${error.stack}`);
        }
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
