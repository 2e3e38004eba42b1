import {useCallback, useContext} from 'react';
import {useAttempt} from 'common/Attempt/useAttempt';
import {SheetLayerContext, useSheet} from './useSheet';

/**
 * `submit(work)` closes the sheet once the work is saved, unless the work opened
 * another. If it fails, the sheet stays as it is and `error` says why.
 */
export const useSheetSubmit = () => {
  const sheet = useSheet();
  const layer = useContext(SheetLayerContext);
  const {attempt, error} = useAttempt();

  const submit = useCallback(
    async work => {
      // A sheet can still be pressed while it slides away.
      const isSaved = sheet.isShowing(layer) && (await attempt(work));
      if (isSaved && sheet.isShowing(layer)) {
        sheet.close();
      }
    },
    [attempt, layer, sheet],
  );

  return {submit, error};
};
