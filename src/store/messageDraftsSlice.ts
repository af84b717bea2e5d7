import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { messageQueued } from './sendQueueSlice';

/** The composer's text by conversationId. */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: (): Record<string, string | undefined> => ({}),
  reducers: {
    messageDraftChanged(
      drafts,
      { payload }: PayloadAction<{ conversationId: string; text: string }>,
    ) {
      drafts[payload.conversationId] = payload.text;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(messageQueued, (drafts, { payload }) => {
      drafts[payload.conversationId] = undefined;
    });
  },
});

export const { messageDraftChanged } = messageDraftsSlice.actions;
