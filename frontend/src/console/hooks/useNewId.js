import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for as long as a form is open, so that saving again after a lost reply makes no second copy. */
export const useNewId = () => useState(() => randomUUID())[0];
