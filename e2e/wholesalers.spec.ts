import { button, chooseFiles, DESKTOP, expect, field, test, text } from './support/fixtures';

const csv = (rows) => ({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(`상호,시장,제휴\n${rows}`) });

test('an operator adds, imports and merges wholesalers', async ({ open, operator }) => {
  await operator.post('/wholesalers', { name: '달맞이농장', marketName: '양재', isPartner: false });
  const page = await open(operator, '/wholesalers', DESKTOP);
  await button(page, 'Add').click();
  await expect(field(page, 'Name')).toBeVisible();
  await expect(page.getByText('It may be listed already')).toHaveCount(0);
  await field(page, 'Name').fill('달맞이 농장');
  await expect(page.getByText('It may be listed already: 달맞이농장')).toBeVisible();
  await field(page, 'Name').fill('작약농원');
  await button(page, 'Save').click();
  await field(page, 'Search wholesalers').fill('작약');
  await expect(text(page, '작약농원')).toBeVisible();

  await button(page, 'Import').click();
  await chooseFiles(button(page, 'Choose a file'), csv('작약상회,양재,maybe'));
  await expect(page.getByText('Row 2, 제휴 “maybe”')).toBeVisible();
  await chooseFiles(button(page, 'Choose a file'), csv('작약상회,양재,N'));
  await expect(page.getByText('1 to add, 0 to update')).toBeVisible();
  expect((await operator.get('/wholesalers?q=작약상회')).items).toEqual([]);
  await button(page, 'Import these').click();
  await expect(text(page, '1 added, 0 updated, 0 unchanged.')).toBeVisible();
  await button(page, 'Done').click();

  await text(page, '작약농원').click();
  await button(page, 'Merge into another').click();
  await button(page, 'Wholesaler to keep: Choose').click();
  await page.getByRole('dialog').last().getByRole('textbox').fill('작약');
  await expect(page.getByRole('radio', { name: '작약' })).toHaveText([/작약상회/]);
  await page.getByRole('radio', { name: '작약상회' }).click();
  await button(page, 'Merge').click();
  await expect(text(page, 'Merged into 작약상회.')).toBeVisible();
  await expect(text(page, '작약농원')).toHaveCount(0);
});
