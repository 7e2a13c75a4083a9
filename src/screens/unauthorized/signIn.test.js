import { fireEvent, screen } from '@testing-library/react-native';
import { buildMember, buildTokens } from '../../../test/factories/member';
import api, { createErrorBody } from '../../../test/inMemoryApi';
import { renderApp } from '../../../test/renderApp';

const openCodeScreen = () =>
  renderApp({
    member: null,
    screenName: 'SignInCode',
    params: { email: 'ayse@raftan.example' },
  });

test('an invalid address shows an inline error', async () => {
  await renderApp({ member: null });

  fireEvent.changeText(screen.getByLabelText('E-posta'), 'ayse');
  fireEvent.press(screen.getByRole('button', { name: 'Giriş kodu gönder' }));

  expect(
    await screen.findByText('Geçerli bir e-posta adresi girin.'),
  ).toBeVisible();
});

test('the language button switches to English', async () => {
  await renderApp({ member: null });

  fireEvent.press(screen.getByRole('button', { name: 'Switch to English' }));

  expect(await screen.findByText('Welcome')).toBeVisible();
});

test('a code pasted with other text signs in', async () => {
  const member = buildMember();
  api.reply('POST /auth/verify', buildTokens(member));
  api.reply('GET /me', member);
  await openCodeScreen();

  fireEvent.changeText(
    screen.getByLabelText('6 haneli kod'),
    'Kodunuz: 123 456',
  );

  await screen.findByRole('tab', { name: 'Ana sayfa' });
  expect(api.listRequests('POST /auth/verify')[0].body.code).toBe('123456');
});

test("a wrong code shows the server's message", async () => {
  api.reply(
    'POST /auth/verify',
    createErrorBody('wrong_code', 'Kod hatalı.'),
    422,
  );
  await openCodeScreen();

  fireEvent.changeText(screen.getByLabelText('6 haneli kod'), '000000');

  expect(await screen.findByText('Kod hatalı.')).toBeVisible();
});

test('a new code cannot be requested during the countdown', async () => {
  await openCodeScreen();

  expect(
    screen.getByRole('button', { name: /sn sonra yeni kod/ }),
  ).toBeDisabled();
});

test.each([
  ['000000', '123456', '123456'],
  ['00', '123456', '123456'],
  ['000000', '1', '1'],
  ['00', '1', '001'],
])('after %s, entering %s gives %s', async (previous, added, expected) => {
  api.reply(
    'POST /auth/verify',
    createErrorBody('wrong_code', 'Kod hatalı.'),
    422,
  );
  await openCodeScreen();
  const input = screen.getByLabelText('6 haneli kod');
  fireEvent.changeText(input, previous);
  if (previous.length === 6) {
    await screen.findByText('Kod hatalı.');
  }

  fireEvent.changeText(input, previous + added);

  expect(input).toHaveDisplayValue(expected);
});
