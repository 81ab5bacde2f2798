import { createDraftStore } from './DraftStore';

const KEY = { questionId: 'amps', field: 'value' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves the last text once, 500 ms after the last change', async () => {
  const saveDraft = jest.fn(async () => {});
  const store = createDraftStore(saveDraft);
  store.setContent(KEY, '1');
  await jest.advanceTimersByTimeAsync(499);
  store.setContent(KEY, '12');

  await jest.advanceTimersByTimeAsync(499);
  expect(saveDraft).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(saveDraft.mock.calls).toMatchObject([[{ ...KEY, content: '12' }]]);
});

test('text that is typed during a save remains a draft', async () => {
  const store = createDraftStore(async () => {});
  store.setContent(KEY, '1');

  const flush = store.flushDrafts();
  store.setContent(KEY, '12');
  await flush;

  expect(store.getDraft(KEY)).toMatchObject({ content: '12' });
});

test('a failed save keeps the draft', async () => {
  const store = createDraftStore(() => Promise.reject(new Error('database or disk is full')));
  store.setContent(KEY, '12');

  expect(await store.flushDrafts()).toBe(false);
  expect(store.getDraft(KEY)).toMatchObject({ content: '12', hasFailed: true });
});
