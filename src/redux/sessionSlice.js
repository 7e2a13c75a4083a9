import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, memberId: null },
  reducers: {
    sessionChanged: (state, { payload: memberId }) => ({
      isRestored: true,
      memberId,
    }),
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const selectSession = state => state.session;
export default sessionSlice.reducer;
