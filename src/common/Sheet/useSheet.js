import {createContext, useContext} from 'react';

export const SheetContext = createContext(null);

/** Given to each sheet, so that it can say that it holds unsaved typing. */
export const SheetLayerContext = createContext(null);

/**
 * - `open(element)` shows a sheet in place of any that is open.
 * - `push(element)` shows one over it, and `back()` returns.
 * - `dismiss()` is `back()` that first asks about unsaved typing.
 * - `close()` closes them all.
 */
export const useSheet = () => useContext(SheetContext);
