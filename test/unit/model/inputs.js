import { BORROWER_SPELLINGS } from './inventoryModel';
import { getLocalDate, shiftDate } from './reminderModel';
import { getDisplayState } from './sheetModel';

const NAMES = ['Laptop', 'Drill 2', 'Drill 10', 'Câble <3m>', "王's radio"];
const CART_TYPES = ['check_out', 'check_out', 'check_out', 'check_in', 'draft'];

/** Random parameters for commands: mostly valid, and sometimes not. */
export function createInputs(random, model, clock) {
  const getToday = () => getLocalDate(clock.getTime());
  const pickDueDate = () => shiftDate(getToday(), random.getInteger(-1, 9));

  function pickRecord(records, isPreferred = () => true) {
    return random.pickValue(
      random.getBoolean(85) ? records.filter(isPreferred) : records,
    );
  }

  function pickTag() {
    return `${random.pickValue(['Ä', 'ä'])}-${random.getInteger(10, 21)}`;
  }

  function pickBorrower() {
    const name = random.pickValue(BORROWER_SPELLINGS.flat());
    return random.getBoolean(20) ? ` ${name} ` : name;
  }

  return {
    getToday,
    getTimestamp: () => new Date(clock.getTime()).toISOString(),
    pickBorrower,
    pickDueDate,
    pickRecord,
    pickTag,
    pickItem: isPreferred => pickRecord(model.items, isPreferred),
    pickSheet: (...states) =>
      pickRecord(model.sheets, sheet =>
        states.includes(getDisplayState(sheet)),
      ),
    pickCartType: () => random.pickValue(CART_TYPES),
    pickFields: () => ({ name: random.pickValue(NAMES), assetTag: pickTag() }),
    pickDetails: () => ({
      borrower: pickBorrower(),
      dueDate: pickDueDate(),
      purpose: random.pickValue(['', 'Site survey']),
      locationText: random.pickValue(['', 'Gate 4']),
    }),
    pickConditionReport: () => ({
      condition: random.pickValue(['ok', 'damaged', 'missing_part']),
      note: random.pickValue(['', 'Cracked', 'No charger']),
    }),
  };
}
