const { test, expect } = require('./support/fixtures');

test.use({ viewport: { width: 360, height: 640 } });

test('the summary is in view after a preview that was scrolled to its errors', async ({
  app,
  page,
}) => {
  const lines = Array.from(
    { length: 1000 },
    (_, index) => `Receiver,${index % 2 ? index : ''}`,
  );
  await page.goto('/');
  await app.pressControl('Import');
  await expect(app.getControl('Restore a backup')).toBeInViewport({ ratio: 1 });
  await app.chooseCsv(['Name,Asset Tag', ...lines].join('\n'));
  await app.pressControl('Show all rows');
  await expect(page.getByText('equipment.csv')).not.toBeInViewport();

  await app.pressControl('Confirm import');

  await expect(page.getByText('500 items created')).toBeInViewport({
    ratio: 1,
  });
  await expect(
    page.getByText('500 rows: Asset tag is required.'),
  ).toBeInViewport();
});
