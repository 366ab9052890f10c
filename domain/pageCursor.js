import { string } from 'yup';

/** Where a newest-first page ended: seconds, nanoseconds and the document's id. */
export const pageCursor = () => string().matches(/^\d{1,11}\.\d{1,9}\.(?!__)[\w-]{1,128}$/);
