import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {parseSettings, type Settings} from '../../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => parseSettings({}, ''),
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {settingsLoaded, settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
