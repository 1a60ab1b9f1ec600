import { MS_PER_HOUR } from '../../src/domain/dates';
import { addToTally } from '../../src/domain/qada/tally';
import { selectQadaTally } from '../../src/state/qada/qada';
import { updateQada } from '../../src/state/qada/qadaActions';
import { createEmail, setUpAccountServers } from './support/accountFixture';
import { setUpPhones, syncInOrder } from './support/testPhone';

const api = setUpAccountServers();
const createPhone = setUpPhones(api);

function addOwed(phone, owed) {
  return phone.dispatch(updateQada(['dhuhr'], (tally) => addToTally(tally, { owed })));
}

test.each([
  ['untouched', () => {}],
  ['changed and undone', (phone) => phone.dispatch(addOwed(phone, 1))],
])("a new phone's 0, %s, does not overwrite 120", async (_, editTally) => {
  const email = createEmail();
  const oldPhone = await createPhone();
  addOwed(oldPhone, 120);
  await oldPhone.signIn(email);
  await oldPhone.syncAccount();

  api.clock.timestamp += MS_PER_HOUR;
  const newPhone = await createPhone();
  editTally(newPhone);
  await newPhone.signIn(email);
  await syncInOrder(newPhone, oldPhone);

  expect([oldPhone, newPhone].map((phone) => selectQadaTally(phone.getState(), 'dhuhr').owed)).toEqual([
    120, 120,
  ]);
});
