import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { answer, openApp, OPERATOR } from './support/app';

const wholesaler = (id, name) => ({
  id,
  name,
  marketName: '양재',
  bizRegNo: null,
  isPartner: false,
  active: true,
  defaultTaxType: 'exempt',
});
const [ROSE, PEONY] = [wholesaler('rose', '장미상회'), wholesaler('peony', '작약상회')];

test('after a merge the two sheets close one after the other, which is the only way iOS can', async () => {
  answer({
    'GET /me': OPERATOR,
    'GET /wholesalers': { items: [ROSE, PEONY], nextCursor: null },
    'GET /wholesalers/directory': { version: '1', whole: true, items: [ROSE, PEONY], removedIds: [] },
    'GET /wholesalers/peony': PEONY,
    'POST /wholesalers/rose/merge': PEONY,
  });
  await openApp('/wholesalers', OPERATOR);
  fireEvent.press(await screen.findByText('장미상회'));
  fireEvent.press(await screen.findByRole('button', { name: 'Merge into another' }));
  fireEvent.press(await screen.findByRole('button', { name: /Choose$/ }));
  fireEvent.press(await screen.findByRole('radio', { name: /작약상회/ }));
  await screen.findByText('After the merge');
  const openSheets = (count) => waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(count));
  await openSheets(2);
  fireEvent.press(screen.getByRole('button', { name: 'Merge' }));
  await openSheets(1);
  await openSheets(0);
});
