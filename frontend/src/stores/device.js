import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What belongs to the phone rather than to one account. It is read before the first screen. */
export const useDevice = create(
  persist(() => ({ language: null, dataSaver: false, clockOffset: 0, household: [], openUid: null }), {
    name: 'device',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
