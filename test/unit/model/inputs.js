import { getLocalDate, shiftDate } from './reminderModel';

const NAMES = ['Laptop', 'Drill 2', 'Drill 10', 'Câble <3m>', "王's radio"];
const BORROWERS = ['Ana', 'ANA ', 'Ben', ' ben', 'Zoë'];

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
    return `${random.pickValue(['Ä', 'ä'])}-${random.getInteger(10, 25)}`;
  }

  return {
    getToday,
    pickDueDate,
    pickTag,
    pickItem: isPreferred => pickRecord(model.items, isPreferred),
    pickSheet: (...states) =>
      pickRecord(
        model.sheets,
        sheet => states.includes(sheet.state) && !sheet.isReleased,
      ),
    pickCartType: () =>
      random.pickValue(['check_out', 'check_out', 'check_in']),
    pickFields: () => ({ name: random.pickValue(NAMES), assetTag: pickTag() }),
    pickDetails: () => ({
      borrower: random.pickValue(BORROWERS),
      dueDate: pickDueDate(),
      purpose: random.pickValue([null, 'Site survey']),
    }),
  };
}
