import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/Button/Button';
import Chip from 'common/Chip/Chip';
import {Inline} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {CHALLENGE_RATINGS, crToNumber} from 'rules/challengeRating';

const compare = (a, b) => crToNumber(a) - crToNumber(b);

// One tap picks a rating, a second stretches it to a range, a third starts over.
const afterTap = (range, cr) =>
  range && range[0] === range[1] ? [range[0], cr].sort(compare) : [cr, cr];

const isWithin = (range, cr) =>
  range !== null && compare(range[0], cr) <= 0 && compare(cr, range[1]) <= 0;

const CrRangeSheet = ({value, onChange}) => {
  const sheet = useSheet();
  const [range, setRange] = useState(value);

  const change = next => {
    setRange(next);
    onChange(next);
  };

  const handleAny = () => {
    change(null);
    sheet.back();
  };

  return (
    <Sheet
      title="Challenge rating"
      caption="Tap one rating, or two for a range"
      footer={
        <>
          <Button title="Any CR" variant="outline" onPress={handleAny} />
          <Button grow title="Done" onPress={sheet.back} />
        </>
      }>
      <Inline wrap>
        {CHALLENGE_RATINGS.map(cr => (
          <Chip
            key={cr}
            title={cr}
            label={`CR ${cr}`}
            isOn={isWithin(range, cr)}
            onPress={() => change(afterTap(range, cr))}
            style={styles.rating}
          />
        ))}
      </Inline>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rating: {minWidth: 51, paddingHorizontal: 0},
});

export default CrRangeSheet;
