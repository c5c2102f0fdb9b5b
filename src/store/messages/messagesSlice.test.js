import messagesSlice, {deletionUndone, messageDeleted, messageSaved} from './messagesSlice';

function createSaveActions(messageCount, demo) {
  return Array.from({length: messageCount}, (item, index) =>
    messageSaved({
      localId: `${demo ? 'demo' : 'real'}-${index}`,
      createdAt: new Date(index).toISOString(),
      demo,
    }),
  );
}

function getIdsAfter(actions) {
  return actions.reduce(messagesSlice.reducer, undefined).items.map(({localId}) => localId);
}

test('keeps the latest 200 messages, newest first', () => {
  const ids = getIdsAfter(createSaveActions(205, false));

  expect([ids.length, ids[0], ids[199]]).toEqual([200, 'real-204', 'real-5']);
});

test('demo messages do not evict real ones', () => {
  const ids = getIdsAfter([...createSaveActions(200, false), ...createSaveActions(205, true)]);

  expect(ids).toHaveLength(400);
  expect(ids).toContain('real-0');
});

test('Undo puts a message back at its index', () => {
  const ids = getIdsAfter([
    ...createSaveActions(3, false),
    messageDeleted('real-1'),
    deletionUndone(),
  ]);

  expect(ids).toEqual(['real-2', 'real-1', 'real-0']);
});

test('a repeated Undo restores the message once', () => {
  const ids = getIdsAfter([
    ...createSaveActions(1, false),
    messageDeleted('real-0'),
    deletionUndone(),
    deletionUndone(),
  ]);

  expect(ids).toEqual(['real-0']);
});
