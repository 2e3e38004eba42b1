import {useRef, useState} from 'react';
import Button from 'common/Button/Button';
import Chip from 'common/Chip/Chip';
import {Inline} from 'common/Layout/Layout';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';

/** Chooses one of `{value, title}` options, or several when `value` is a list. */
const OptionSheet = ({title, options, value, onChange}) => {
  const sheet = useSheet();
  const takesSeveral = Array.isArray(value);
  const [chosen, setChosen] = useState([value].flat());
  const hasChosen = useRef(false);

  const toggle = option => {
    const next = chosen.includes(option)
      ? chosen.filter(each => each !== option)
      : [...chosen, option];
    setChosen(next);
    onChange(next);
  };

  const choose = option => {
    if (!hasChosen.current) {
      hasChosen.current = true;
      sheet.back();
      onChange(option);
    }
  };

  return (
    <Sheet
      title={title}
      footer={
        takesSeveral && <Button grow title="Done" onPress={sheet.back} />
      }>
      <Inline wrap>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role={takesSeveral ? 'checkbox' : 'radio'}
            title={option.title}
            isOn={chosen.includes(option.value)}
            onPress={() => (takesSeveral ? toggle : choose)(option.value)}
          />
        ))}
      </Inline>
    </Sheet>
  );
};

export default OptionSheet;
