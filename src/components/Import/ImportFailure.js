import Button from 'common/Button/Button';
import ErrorText from 'common/ErrorText/ErrorText';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';

const ImportFailure = ({file, message, onRetry}) => {
  const {submit} = useSheetSubmit();
  return (
    <Sheet
      title="Nothing was imported"
      caption={file.name}
      footer={
        onRetry && <Button grow title="Retry" onPress={() => submit(onRetry)} />
      }>
      <ErrorText message={message} />
    </Sheet>
  );
};

export default ImportFailure;
