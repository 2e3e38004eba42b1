import {combineReducers} from '@reduxjs/toolkit';
import cloud from './cloud/cloudSlice';
import combat from './combat/combatSlice';
import dice from './dice/diceSlice';
import encounters from './encounters/encountersSlice';
import preferences from './preferences/preferencesSlice';
import settings from './settings/settingsSlice';
import tracker from './tracker/trackerSlice';
import {userDataDeleted} from './userData/userDataDeleted';

const slices = combineReducers({
  cloud,
  combat,
  dice,
  encounters,
  preferences,
  settings,
  tracker,
});

// Whether the phone is online is the one thing that is not the user's data.
const reducer = (state, action) =>
  slices(userDataDeleted.match(action) ? {cloud: state.cloud} : state, action);

export default reducer;
