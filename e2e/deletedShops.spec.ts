import { seoulDate } from '@flower/domain/dates';
import { signIn, uploadedReceipt } from '../server/__tests__/support/client';
import { partnerMonth } from '../server/__tests__/support/requests';
import { accessibilityFaults } from './support/accessibility';
import { button, DESKTOP, expect, test, text } from './support/fixtures';

test('the queue shows the service’s figures, and what a deleted shop leaves to do', async ({ open, ownServer }) => {
  const operator = await signIn((await ownServer()).url);
  const month = await partnerMonth(operator, { name: '한빛원예' });
  const [leaving, staying] = [await month.shop('봄날꽃집', 60_000), await month.shop('들꽃화원', 5000)];
  await month.send();
  await leaving.correct(65_000);
  const returnAddress = '서울 예시구 꽃길 12, 3층';
  const terms = { fromDate: seoulDate(), estCount: 5, returnOption: 'return', returnAddress };
  const { id } = await leaving.owner.post('/scan-requests', terms);
  await operator.patch(`/scan-requests/${id}`, { status: 'received' });

  const page = await open(operator, '/queue', DESKTOP);
  const service = page.getByTestId('service');
  await expect(service).toContainText(/Oldest waiting receipt\s*None/);
  await expect(service).toContainText(/From photo to entry\s*Under 1 min \(median of 2\)/);
  await expect(service).toContainText(/Outgoing mail\s*Not set up\s*Bounce reader\s*Not set up/);
  await uploadedReceipt(staying.owner);
  await expect(service).toContainText(/Oldest waiting receipt\s*Under 1 min/);

  await leaving.owner.delete('/account');
  const address = page.getByText(returnAddress);
  const amounts = page.getByText(/The wholesaler has .*60,000.* last came to .*65,000/);
  await expect(address).toBeVisible();
  await expect(amounts).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  const desk = await open(operator, '/desk', DESKTOP);
  await expect(text(desk, 'Tell 한빛원예 of a correction')).toBeVisible();

  await button(page, 'Mark posted').click();
  await button(page, 'Erase the address').click();
  await expect(address).toHaveCount(0);
  await button(page, 'Mark told').click();
  await button(page, 'Yes, it knows').click();
  await expect(amounts).toHaveCount(0);
  await expect(text(desk, 'Tell 한빛원예 of a correction')).toBeHidden();
  expect((await operator.get('/paper-returns')).items).toEqual([]);
});
