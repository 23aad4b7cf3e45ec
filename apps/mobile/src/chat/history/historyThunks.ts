import { api, type Message, type Rating } from '../../api/api.generated';
import { getPageParams } from '../../api/paging';
import type { AppThunk } from '../../state/store';
import { historyApi, selectMessageHistory } from './historyApi';
import {
  appendOlderPage,
  getNewestSequence,
  hasSequenceGap,
  insertMessage,
  type MessageHistory,
} from './messageHistory';

/** Requests whose results are merged into the history, so they cache and invalidate nothing. */
const { endpoints } = api
  .enhanceEndpoints({ endpoints: { rateMessage: { invalidatesTags: [] } } })
  .injectEndpoints({
    endpoints: build => ({
      fetchOlderMessages: build.mutation<MessageHistory, { chatId: string; cursor: string }>({
        query: ({ chatId, cursor }) => ({
          url: `/chats/${chatId}/messages`,
          params: getPageParams(cursor),
        }),
      }),
    }),
  });

/** Adds a delivered message to its chat's history, and refetches when others may be missing. */
export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { chatId, sequence } = message;
    const history = selectMessageHistory(getState(), chatId);
    dispatch(updateHistory(chatId, current => insertMessage(current, message)));
    if (!history || hasSequenceGap(history) || sequence > getNewestSequence(history) + 1) {
      dispatch(api.util.invalidateTags([{ type: 'Messages', id: chatId }]));
    }
  };
}

export function loadOlderMessages(chatId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cursor = selectMessageHistory(getState(), chatId)?.nextCursor;
    if (!cursor) return;
    const request = endpoints.fetchOlderMessages.initiate({ chatId, cursor }, { track: false });
    const page = await dispatch(request).unwrap();
    dispatch(updateHistory(chatId, history => appendOlderPage(history, cursor, page)));
  };
}

export function rateMessage({ id, chatId }: Message, rating: Rating): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = endpoints.rateMessage.initiate(
      { id, ratingChange: { rating } },
      { track: false }
    );
    await dispatch(request).unwrap();
    dispatch(
      updateHistory(chatId, history => ({
        ...history,
        items: history.items.map(item => (item.id === id ? { ...item, rating } : item)),
      }))
    );
  };
}

/** Replaces the whole value. Editing the draft would copy every shifted message, and re-render it. */
function updateHistory(
  chatId: string,
  getNextHistory: (history: MessageHistory) => MessageHistory
): AppThunk {
  return (dispatch, getState) => {
    const history = selectMessageHistory(getState(), chatId);
    const nextHistory = history && getNextHistory(history);
    if (nextHistory === history) return;
    dispatch(
      historyApi.util.updateQueryData('getMessageHistory', { id: chatId }, () => nextHistory)
    );
  };
}
