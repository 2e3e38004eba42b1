import Button from 'common/Button/Button';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {Body} from 'common/Text/Text';
import {countOf} from 'rules/wording';

const ConflictSheet = ({file, count, onChoose}) => {
  const sheet = useSheet();
  const {submit} = useSheetSubmit();
  return (
    <Sheet
      title={`${countOf(count, 'record is', 'records are')} already here`}
      caption={file.name}
      footer={
        <>
          <Button grow title="Cancel" variant="outline" onPress={sheet.close} />
          <Button
            grow
            title="Keep both"
            variant="outline"
            onPress={() => submit(() => onChoose('keepBoth'))}
          />
          <Button
            grow
            title="Replace"
            variant="danger"
            onPress={() => submit(() => onChoose('replace'))}
          />
        </>
      }>
      <Body>
        Replace puts the file's version in place of yours, even a fight that is
        under way. Keep both adds it as a copy.
      </Body>
    </Sheet>
  );
};

export default ConflictSheet;
