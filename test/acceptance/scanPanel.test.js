import { screen } from '@testing-library/react-native';
import { expectText, pressControl, runInApp, startApp } from '../support/app';

test('2× toggles the zoom', async () => {
  const { services } = await startApp({ items: ['T-1'] });
  await pressControl('Scan item');
  expect(services.scanner.getProps().zoomFactor).toBe(1);

  await pressControl('2×', 'switch');
  expect(screen.getByRole('switch', { name: '2×' })).toBeChecked();
  expect(services.scanner.getProps().zoomFactor).toBe(2);

  await pressControl('2×', 'switch');
  expect(services.scanner.getProps().zoomFactor).toBe(1);
});

test('a camera failure is logged, and Retry restores the torch and zoom', async () => {
  const { services } = await startApp({ items: ['T-1'] });
  const { logger, scanner } = services;
  await pressControl('Scan item');
  await pressControl('Torch', 'switch');
  await pressControl('2×', 'switch');

  await runInApp(() => scanner.getProps().onError(new Error('Camera in use')));
  expectText(/The camera couldn't start/);
  expect(logger.entries).toMatchObject([{ operationName: 'scanWithCamera' }]);

  await pressControl('Retry');
  expect(scanner.getProps()).toMatchObject({ isTorchOn: true, zoomFactor: 2 });
});
