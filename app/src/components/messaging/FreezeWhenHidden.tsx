/** On a phone, a covered screen keeps its layout. */
export { Fragment as FreezeWhenHidden } from 'react';
