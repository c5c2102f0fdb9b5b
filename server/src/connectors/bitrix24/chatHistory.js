import {z} from 'zod';
import {Reason} from '../../ServiceError.js';

const PAGE_SIZE = 50;

const historySchema = z.object({
  messages: z.array(
    z.object({id: z.int(), author_id: z.int(), text: z.string().catch(''), unread: z.boolean()}),
  ),
});

/** Resolves to one page of the chat, oldest message first. */
async function readPage(client, parameters) {
  try {
    const {result} = await client.callMethod('im.dialog.messages.get', parameters, historySchema);
    return result.messages.sort((first, second) => first.id - second.id);
  } catch (error) {
    // The REST documentation does not say how a chat that has no message yet is reported, so a
    // refusal is read as an empty chat. im.message.add then decides whether writing is allowed.
    if (error.reason === Reason.RECIPIENT_UNAVAILABLE) {
      return [];
    }
    throw error;
  }
}

/** Yields the messages whose id is above `messageId`, oldest first. */
export async function* readMessagesAfter(client, dialogId, messageId) {
  const readPageAfter = id =>
    readPage(client, {DIALOG_ID: dialogId, FIRST_ID: id, LIMIT: PAGE_SIZE});

  let page = await readPageAfter(messageId);
  while (page.length > 0) {
    yield* page;
    const lastId = page.at(-1).id;
    page = (await readPageAfter(lastId)).filter(message => message.id > lastId);
  }
}

/** Resolves to 0 for an empty chat. */
export async function getLastMessageId(client, dialogId) {
  let lastMessage = (await readPage(client, {DIALOG_ID: dialogId, LIMIT: 1})).at(-1);
  // Without a cursor, a chat with unread messages is returned from the first unread one.
  if (lastMessage?.unread) {
    for await (const message of readMessagesAfter(client, dialogId, lastMessage.id)) {
      lastMessage = message;
    }
  }
  return lastMessage?.id ?? 0;
}
