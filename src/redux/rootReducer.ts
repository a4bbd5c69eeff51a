import {combineSlices} from '@reduxjs/toolkit';
import {entitlementSlice} from './slices/entitlementSlice';
import {headingCorrectionSlice} from './slices/headingCorrectionSlice';
import {noticeSlice} from './slices/noticeSlice';
import {permissionsSlice} from './slices/permissionsSlice';
import {placesSlice} from './slices/placesSlice';
import {positionSlice} from './slices/positionSlice';
import {settingsSlice} from './slices/settingsSlice';

export const rootReducer = combineSlices(
  entitlementSlice,
  headingCorrectionSlice,
  noticeSlice,
  permissionsSlice,
  placesSlice,
  positionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
