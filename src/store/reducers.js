import {combineReducers} from '@reduxjs/toolkit';
import cloud from './cloud/cloudSlice';
import preferences from './preferences/preferencesSlice';
import settings from './settings/settingsSlice';
import {userDataDeleted} from './userDataDeleted';

const slices = combineReducers({
  cloud,
  preferences,
  settings,
});

const reducer = (state, action) =>
  slices(userDataDeleted.match(action) ? undefined : state, action);

export default reducer;
