import { toIsoDate, toIstanbulDate } from '../../../utils/dates';

const getDay = message => toIsoDate(toIstanbulDate(message.created_at));

/**
 * Returns the chat's rows, newest first. An outgoing message is dropped once the server lists it,
 * which also happens when its request timed out after the server stored it.
 */
export const createMessageRows = (
  storedMessages,
  outgoingMessages,
  isStaffView,
) => {
  const storedRows = storedMessages.map(message => ({
    ...message,
    isOwn: message.is_from_staff === isStaffView,
  }));
  const storedKeys = new Set(storedRows.map(row => row.idempotency_key));
  const outgoingRows = outgoingMessages
    .filter(message => !storedKeys.has(message.idempotency_key))
    .map(message => ({ ...message, id: message.idempotency_key, isOwn: true }))
    .reverse();

  const rows = [...outgoingRows, ...storedRows];
  const days = rows.map(getDay);
  return rows.map((row, index) => ({
    ...row,
    isFirstOfDay: days[index] !== days[index + 1],
  }));
};
