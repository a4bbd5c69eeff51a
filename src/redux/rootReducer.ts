import {combineSlices} from '@reduxjs/toolkit';
import {downloadSlice} from './slices/downloadSlice';
import {entitlementSlice} from './slices/entitlementSlice';
import {guidanceSlice} from './slices/guidanceSlice';
import {headingCorrectionSlice} from './slices/headingCorrectionSlice';
import {historySlice} from './slices/historySlice';
import {narrationSlice} from './slices/narrationSlice';
import {noticeSlice} from './slices/noticeSlice';
import {permissionsSlice} from './slices/permissionsSlice';
import {placesSlice} from './slices/placesSlice';
import {positionSlice} from './slices/positionSlice';
import {settingsSlice} from './slices/settingsSlice';

export const rootReducer = combineSlices(
  downloadSlice,
  entitlementSlice,
  guidanceSlice,
  headingCorrectionSlice,
  historySlice,
  narrationSlice,
  noticeSlice,
  permissionsSlice,
  placesSlice,
  positionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
