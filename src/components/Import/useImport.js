import {useDispatch} from 'react-redux';
import {failureMessage} from 'common/Attempt/failureMessage';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import Working from 'common/Working/Working';
import {applyImport, readImport} from 'store/actions';
import ConflictSheet from './ConflictSheet';
import ImportFailure from './ImportFailure';
import ImportSummary from './ImportSummary';

// The work holds the thread, so its sheet first gets time to show.
const SHOW_SHEET_MS = 50;

/** Gives the function that takes a `{name, text}` file through an import, sheet by sheet. */
export const useImport = onImported => {
  const dispatch = useDispatch();
  const sheet = useSheet();

  const showWorking = (file, doing) => {
    sheet.open(
      <Sheet title="Importing" caption={file.name}>
        <Working title={doing} />
      </Sheet>,
    );
    return new Promise(resolve => setTimeout(resolve, SHOW_SHEET_MS));
  };

  const write = async (file, plan, onConflict) => {
    await showWorking(file, 'Saving…');
    try {
      const summary = await dispatch(applyImport(plan, onConflict));
      sheet.open(<ImportSummary summary={summary} />);
      onImported?.(file, summary);
    } catch (error) {
      sheet.open(
        <ImportFailure
          file={file}
          message={failureMessage(error)}
          onRetry={() => write(file, plan, onConflict)}
        />,
      );
    }
  };

  return async file => {
    await showWorking(file, 'Checking every record…');
    try {
      const plan = await dispatch(readImport(file));
      if (plan.conflictCount === 0) {
        await write(file, plan, 'keepBoth');
        return;
      }
      sheet.open(
        <ConflictSheet
          file={file}
          count={plan.conflictCount}
          onChoose={choice => write(file, plan, choice)}
        />,
      );
    } catch (error) {
      sheet.open(
        <ImportFailure
          file={file}
          message={failureMessage(error, "Couldn't read this file")}
        />,
      );
    }
  };
};
