import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

// A receipt is `{ id, instanceHost, token, formTitle, title, createdAt, submittedAt, isRevoked }`.
// `submittedAt` is null until the host of a guest's session has submitted.
const receiptsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: receiptsAdapter.getInitialState(),
  reducers: {
    setReceipts: receiptsAdapter.setAll,
    setReceipt: receiptsAdapter.setOne,
    removeReceipt: receiptsAdapter.removeOne,
  },
});

export const receiptsReducer = receiptsSlice.reducer;
export const { setReceipts, setReceipt, removeReceipt } = receiptsSlice.actions;
export const { selectAll: selectReceipts, selectById: selectReceipt } =
  receiptsAdapter.getSelectors(state => state.receipts);
