import Button from 'common/Button/Button';
import ErrorText from 'common/ErrorText/ErrorText';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {Body} from 'common/Text/Text';
import Working from 'common/Working/Working';
import {countOf} from 'rules/wording';
import ImportSummary from './ImportSummary';
import {useImport} from './useImport';

/** Imports a `{name, text}` file, whether it was picked or downloaded. */
const ImportSheet = ({file, onImported}) => {
  const sheet = useSheet();
  const {step, summary, count, resolve, error, retry} = useImport(
    file,
    onImported,
  );

  if (step === 'done') {
    return <ImportSummary summary={summary} />;
  }

  if (step === 'conflict') {
    return (
      <Sheet
        title={`${countOf(count, 'record is', 'records are')} already here`}
        caption={file.name}
        footer={
          <>
            <Button
              grow
              title="Cancel"
              variant="outline"
              onPress={sheet.close}
            />
            <Button
              grow
              title="Keep both"
              variant="outline"
              onPress={() => resolve('keepBoth')}
            />
            <Button
              grow
              title="Replace"
              variant="danger"
              onPress={() => resolve('replace')}
            />
          </>
        }>
        <Body>
          Replace puts the file's version in place of yours. Keep both adds it
          as a copy.
        </Body>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={step === 'failed' ? 'Nothing was imported' : 'Importing'}
      caption={file.name}
      footer={retry && <Button grow title="Retry" onPress={retry} />}>
      {step === 'failed' ? (
        <ErrorText message={error} />
      ) : (
        <Working title="Checking every record…" />
      )}
    </Sheet>
  );
};

export default ImportSheet;
