const { randomUUID } = require('node:crypto');

/** `callApi` comes from `createApiClient`. */
const createThread = (callApi, body, orderId) =>
  callApi('POST', '/threads', {
    body,
    order_id: orderId,
    idempotency_key: randomUUID(),
  });

const sendMessage = (callApi, thread, body) =>
  callApi('POST', `/threads/${thread.id}/messages`, {
    body,
    idempotency_key: randomUUID(),
  });

/** Writes and sends a message in the open thread or the new-thread form. */
const submitMessage = async (page, text) => {
  await page.getByRole('textbox', { name: 'Mesajınız' }).fill(text);
  await page.getByRole('button', { name: 'Gönder', exact: true }).click();
};

module.exports = { createThread, sendMessage, submitMessage };
