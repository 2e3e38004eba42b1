import {StyleSheet} from 'react-native';
import Button from 'common/Button/Button';
import CardList from 'common/CardList/CardList';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {Body} from 'common/Text/Text';
import {formatNumber} from 'rules/wording';
import {space} from 'theme/metrics';
import {describeCounts} from './describeCounts';

const ImportSummary = ({summary: {imported, skipped, counts}}) => {
  const sheet = useSheet();
  const hasSkips = skipped.length > 0;
  return (
    <Sheet
      listLength={hasSkips ? skipped.length : undefined}
      title={`${formatNumber(imported)} imported, ${formatNumber(
        skipped.length,
      )} skipped`}
      caption={describeCounts(counts)}
      error={imported === 0 && 'Nothing was imported'}
      footer={<Button grow title="Done" onPress={sheet.close} />}>
      {hasSkips && (
        <CardList
          data={skipped}
          keyExtractor={(_, index) => String(index)}
          renderItem={({item}) => <Body style={styles.line}>{item}</Body>}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({line: {marginBottom: space.sm}});

export default ImportSummary;
